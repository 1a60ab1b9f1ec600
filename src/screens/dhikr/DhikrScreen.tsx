export function DhikrScreen() {
  return null;
}
