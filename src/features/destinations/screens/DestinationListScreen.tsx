export function DestinationListScreen() {
  return null;
}
