/** An action rejected its input. `message` is user-facing. */
export class ValidationError extends Error {}
