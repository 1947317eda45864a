import { isDeepStrictEqual } from 'node:util';

export function checkCondition(condition: boolean, failure: string): string[] {
  return condition ? [] : [failure];
}

export function checkEqual(
  subject: string,
  actual: unknown,
  expected: unknown,
): string[] {
  return checkCondition(
    isDeepStrictEqual(actual, expected),
    `${subject} is ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}.`,
  );
}
