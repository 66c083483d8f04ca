export function isRooted(): boolean {
  return false;
}
