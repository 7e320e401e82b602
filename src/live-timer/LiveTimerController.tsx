export function LiveTimerController(): null {
  return null;
}
