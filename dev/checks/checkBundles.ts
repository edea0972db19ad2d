import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const EXPORT_DIRECTORY = 'dist';

/** Source map paths are relative to the repository root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e)\/|\/node_modules\/(react-dom|react-native-web)\//;

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${relativePath}`, 'utf8')) as Content;
}

const { fileMetadata } = readExportedJson<{
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}>('metadata.json');

for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(sources.includes('/src/App.tsx'), `The source map of ${bundle} lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${bundle}: ${sources.length} modules, none for development or the browser.`);
}
