import { z } from 'zod';

export const MAX_PIN_LABEL_LENGTH = 40;

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Pin extends Coordinate {
  label: string;
}

const coordinateShape = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

export const coordinateSchema = z.object(coordinateShape);

export const pinSchema: z.ZodType<Pin, Pin> = z.looseObject({
  ...coordinateShape,
  label: z.string().max(MAX_PIN_LABEL_LENGTH),
});
