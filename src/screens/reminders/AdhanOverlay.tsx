export function AdhanOverlay() {
  return null;
}
