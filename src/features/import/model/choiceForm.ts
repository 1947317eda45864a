import { z } from 'zod';
import type { ImportAnalysis } from '../../../domain/csv/importAnalysis';
import {
  suggestDestinationId,
  suggestNewDestination,
  type DestinationChoice,
} from '../../../domain/csv/importPlan';
import {
  destinationFieldsSchema,
  type Destination,
} from '../../../domain/records/destination';

/** The value of `selection` that is not a destination id. */
export const NEW_DESTINATION = 'new';

export interface ChoiceValues {
  selection: string;
  name: string;
  targetArrival: string;
}

const newDestinationSchema = destinationFieldsSchema.pick({
  name: true,
  targetArrival: true,
});

export const choiceSchema = z
  .object({
    selection: z.string(),
    name: z.string(),
    targetArrival: z.string(),
  })
  .superRefine((values, context) => {
    if (values.selection === NEW_DESTINATION) {
      const { error } = newDestinationSchema.safeParse(values);
      error?.issues.forEach(({ path, message }) =>
        context.addIssue({ code: 'custom', path, message }),
      );
    }
  });

export function createChoiceValues(
  analysis: ImportAnalysis,
  destinations: Destination[],
): ChoiceValues {
  return {
    selection: suggestDestinationId(analysis, destinations) ?? NEW_DESTINATION,
    ...suggestNewDestination(analysis),
  };
}

export function toDestinationChoice({
  selection,
  name,
  targetArrival,
}: ChoiceValues): DestinationChoice {
  return selection === NEW_DESTINATION
    ? { name: name.trim(), targetArrival }
    : { destinationId: selection };
}
