export function LineageScreen(): null {
  return null;
}
