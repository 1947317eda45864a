import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** Saving only these fields preserves edits that sync delivered meanwhile. */
export function pickChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  const initialValues = new Map(Object.entries(initial));
  return pickBy(
    edited,
    (value, name) => !isEqual(value, initialValues.get(name)),
  );
}
