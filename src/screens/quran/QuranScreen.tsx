export function QuranScreen() {
  return null;
}
