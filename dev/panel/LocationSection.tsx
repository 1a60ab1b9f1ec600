export function LocationSection() {
  return null;
}
