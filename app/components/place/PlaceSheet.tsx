export function PlaceSheet(): null {
  return null;
}
