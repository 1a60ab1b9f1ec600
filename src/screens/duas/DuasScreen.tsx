export function DuasScreen() {
  return null;
}
