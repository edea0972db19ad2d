export function CsvSettingsRows(): null {
  return null;
}
