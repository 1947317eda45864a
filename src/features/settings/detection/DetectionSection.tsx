export function DetectionSection() {
  return null;
}
