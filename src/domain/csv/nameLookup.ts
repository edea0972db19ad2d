import { normalizeSearchText } from '../text';

type NamedValue<Value> = [value: Value, names: string[]];

function buildIndex<Value>(entries: NamedValue<Value>[]): Map<string, Value> {
  const index = new Map<string, Value>();
  for (const [value, names] of entries) {
    for (const name of names) index.set(name, value).set(normalizeSearchText(name), value);
  }
  return index;
}

/** Returns a function that finds a value by a whole name, in any width, case or kana script. */
export function createNameLookup<Value>(
  entries: NamedValue<Value>[],
): (name: string) => Value | undefined {
  // Built on the first lookup, to keep the normalization out of the app's startup.
  let index: Map<string, Value> | undefined;
  return (name) => {
    // Normalization removes hyphens, which would turn `-1` into `1`.
    if (/^[-－‐]/.test(name)) return undefined;
    index ??= buildIndex(entries);
    return index.get(name) ?? index.get(normalizeSearchText(name));
  };
}
