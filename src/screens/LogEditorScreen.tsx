export function LogEditorScreen(): null {
  return null;
}
