import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import { bowlContentSchema, isTooFarInFuture } from './bowlSchema';

function listErrorMessages(overrides: object) {
  const result = bowlContentSchema.safeParse(buildBowlRecord(overrides));
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

describe('bowlContentSchema', () => {
  it.each([
    ['an empty shopId', { shopId: '' }, 'shopRequired'],
    ['a blank menuName', { menuName: '　 ' }, 'menuNameRequired'],
    ['a menuName of 41 characters', { menuName: 'a'.repeat(41) }, 'menuNameTooLong'],
    ['a note of 501 characters', { note: 'a'.repeat(501) }, 'noteTooLong'],
    ['a priceYen of 100,000', { priceYen: 100_000 }, 'priceInvalid'],
    ['a priceYen of NaN', { priceYen: NaN }, 'priceInvalid'],
  ])('rejects %s', (_description, overrides, expectedMessage) => {
    expect(listErrorMessages(overrides)).toEqual([expectedMessage]);
  });

  it('counts code points after trimming', () => {
    expect(listErrorMessages({ menuName: ` ${'🍜'.repeat(40)} ` })).toEqual([]);
  });

  it('rejects a fifth photo', () => {
    const photos = Array.from({ length: 5 }, () => buildPhoto());

    expect(listErrorMessages({ photos })).toHaveLength(1);
  });

  it('removes NUL characters, at which SQLite would cut the text', () => {
    const content = bowlContentSchema.parse(buildBowlRecord({ note: 'good\0 pork' }));

    expect(content.note).toBe('good pork');
  });
});

describe('isTooFarInFuture', () => {
  const nowMs = Date.parse('2024-05-06T03:00:00Z');

  it('accepts exactly 10 minutes ahead', () => {
    expect(isTooFarInFuture('2024-05-06T12:10:00+09:00', nowMs)).toBe(false);
  });

  it('rejects one second more', () => {
    expect(isTooFarInFuture('2024-05-06T12:10:01+09:00', nowMs)).toBe(true);
  });
});
