/** What a props-only view needs to render and edit a form. */
export interface FormBinding<Values> {
  values: Values;
  errors: Partial<Record<keyof Values, { message?: string }>>;
  submitCount: number;
  onChange(patch: Partial<Values>): void;
}
