export function DayRecordsScreen(): null {
  return null;
}
