export function DetectionPrompts() {
  return null;
}
