import { expect, test } from 'vitest';
import committedDocument from '../openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from '../scripts/openapi/document.js';

test('openapi.json matches the schemas (update it with npm run generate:openapi)', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});
