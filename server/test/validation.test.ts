import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildPostInput } from './support/builders.js';
import { test } from './support/fixtures.js';

describe('post input', () => {
  test.for([
    ['a note', 'note', 'private'],
    ['a score', 'score', 5],
    ['a missing shop', 'shopId', undefined],
    ['a shop name instead of an id', 'shopId', '三田本店'],
    ['a NUL character in shopId', 'shopId', 'mita\0'],
    ['an unknown noodle amount', 'noodleAmount', 'huge'],
    ['an incomplete call', 'call', { garlic: 'more' }],
    ['an extra key in call', 'call', { ...buildPostInput().call, note: 'private' }],
    ['a blank nickname', 'nickname', ' \u3000'],
    ['a nickname of 21 code points', 'nickname', '🍜'.repeat(21)],
    ['a NUL character in the nickname', 'nickname', 'Ke\0n'],
    ['a line break in the nickname', 'nickname', 'Ke\nn'],
    ['a bidirectional override in the nickname', 'nickname', 'Ke\u202En'],
    ['an unpaired surrogate in the nickname', 'nickname', 'Ken\uD83C'],
    ['a time without a UTC offset', 'servedAt', '2027-01-10T11:30:00'],
    ['a date that does not exist', 'servedAt', '2026-02-30T11:30:00Z'],
    ['the year 0', 'servedAt', '0000-01-01T00:00:00Z'],
    ['a time over 10 minutes in the future', 'servedAt', '2027-01-10T12:10:01+09:00'],
  ] as const)('rejects %s and names the field', async ([, field, value], { device }) => {
    const response = await device.http.post('/posts').send(buildPostInput({ [field]: value }));

    expectError(response, 400, 'invalid_request', field);
  });

  test.for([
    ['a nickname of 20 code points', 'nickname', '🍜'.repeat(20)],
    ['an emoji sequence', 'nickname', '👨‍🍳'],
    ['quotes and SQL punctuation', 'nickname', `O'Neil "Jr"; -- $1`],
    ['a time exactly 10 minutes in the future', 'servedAt', '2027-01-10T12:10:00+09:00'],
    ['a UTC time with milliseconds', 'servedAt', '2027-01-10T02:30:00.123Z'],
  ] as const)('stores %s unchanged', async ([, field, value], { api, device }) => {
    await device.createPost({ [field]: value });

    expect(await api.listPosts()).toMatchObject([{ [field]: value }]);
  });

  test('trims the nickname before measuring it', async ({ device }) => {
    const nickname = 'あ'.repeat(20);

    const post = await device.createPost({ nickname: ` ${nickname}\u3000` });

    expect(post.nickname).toBe(nickname);
  });

  test.for([
    ['note', 'private'],
    ['servedAt', '2027-01-11T12:00:00+09:00'],
  ])('rejects an invalid %s in an update', async ([field, value], { device }) => {
    const post = await device.createPost();

    const response = await device.http
      .put(`/posts/${post.id}`)
      .send(buildPostInput({ [field]: value }));

    expectError(response, 400, 'invalid_request', field);
  });
});

describe('BLOCKED_NICKNAME_TERMS', () => {
  const environment = { BLOCKED_NICKNAME_TERMS: 'official, スタッフ' };

  test.for(['Mita OFFICIAL', 'ｏｆｆｉｃｉａｌ', 'of fi\u200Bcial', '三田ｽﾀｯﾌ'])(
    'rejects the nickname %s',
    async (nickname, { startInstance }) => {
      const api = await startInstance(environment);
      const device = await api.registerDevice();

      const response = await device.http.post('/posts').send(buildPostInput({ nickname }));

      expectError(response, 400, 'nickname_not_allowed');
    },
  );

  test('accepts other nicknames', async ({ startInstance }) => {
    const api = await startInstance(environment);
    const device = await api.registerDevice();

    const response = await device.http.post('/posts').send(buildPostInput({ nickname: 'Officer' }));

    expect(response.status).toBe(201);
  });
});

describe('malformed requests', () => {
  test('rejects malformed JSON', async ({ device }) => {
    const response = await device.http.post('/posts').type('json').send('{"nickname":');

    expectError(response, 400, 'invalid_json', 'JSON');
  });

  test('rejects a form-encoded body', async ({ device }) => {
    const response = await device.http.post('/posts').type('form').send({ nickname: 'Ken' });

    expectError(response, 400, 'invalid_json', 'Content-Type');
  });

  test('rejects an unsupported charset', async ({ device }) => {
    const response = await device.http
      .post('/posts')
      .type('application/json; charset=shift_jis')
      .send('{}');

    expectError(response, 400, 'invalid_request', 'charset');
  });

  test('rejects an oversized JSON body and states the limit', async ({ device }) => {
    const response = await device.http
      .post('/posts')
      .send(buildPostInput({ nickname: 'a'.repeat(20_000) }));

    expectError(response, 413, 'payload_too_large', '16384 bytes');
  });

  test.for([
    ['get', '/posts?cursor=page2', 'cursor'],
    ['get', '/posts?cursor=1799550000000_42', 'cursor'],
    ['get', '/posts?cursor=99999999999999999_7d444840-9dc0-41d1-b245-5ffdce74fad2', 'cursor'],
    ['get', '/posts?cursor=%00', 'cursor'],
    ['get', '/posts?cursor=a&cursor=b', 'cursor'],
    ['get', '/posts?day=yesterday', 'day'],
    ['get', '/photos/bowl.jpg', 'key'],
    ['get', '/photos/%00', 'key'],
    ['put', '/posts/42', 'id'],
    ['delete', '/posts/42', 'id'],
    ['delete', '/posts/%E3%81', 'decode'],
    ['post', '/posts/42/report', 'id'],
  ] as const)('rejects %s %s', async ([method, path, cause], { device }) => {
    expectError(await device.http[method](path), 400, 'invalid_request', cause);
  });

  test('distinguishes an unknown route from an unknown post', async ({ api }) => {
    expectError(await api.http.get('/records'), 404, 'route_not_found', 'GET /records');
  });
});
