export function TimelineRulesScreen(): null {
  return null;
}
