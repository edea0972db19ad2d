export function TimelineSettingsGroup(): null {
  return null;
}
