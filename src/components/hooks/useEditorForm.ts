import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useCallback } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Errors appear on the first submit. After it every change validates the whole
 * form, because a rule can span several fields.
 */
export function useEditorForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
) {
  const { watch, setValues, trigger, handleSubmit, formState } = useForm<
    Values,
    unknown,
    Output
  >({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitted, submitCount } = formState;
  const values = watch();

  const onChange = useCallback(
    (patch: Partial<Values>) => {
      setValues(patch);
      if (isSubmitted) {
        trigger();
      }
    },
    [isSubmitted, setValues, trigger],
  );

  return {
    form: { values, errors, submitCount, onChange },
    isDirty: !isEqual(values, formState.defaultValues),
    handleSubmit,
  };
}
