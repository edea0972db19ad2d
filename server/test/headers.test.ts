import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';

const ORIGIN = 'https://app.example.com';

describe('response headers', () => {
  test('include the security headers', async ({ api }) => {
    const { headers } = await api.http.get('/posts');

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining('default-src'),
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  test('forbid HTTP caching of the timeline', async ({ api }) => {
    const { headers } = await api.http.get('/posts');

    expect(headers['cache-control']).toBe('no-store');
  });
});

describe('CORS', () => {
  test('allows no origin by default', async ({ api }) => {
    const { headers } = await api.http.get('/posts').set('Origin', ORIGIN);

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  test('allows authenticated writes from a listed origin', async ({ startInstance }) => {
    const api = await startInstance({ CORS_ORIGINS: ORIGIN });

    const { headers } = await api.http.options('/posts/mine').set({
      Origin: ORIGIN,
      'Access-Control-Request-Method': 'DELETE',
      'Access-Control-Request-Headers': 'authorization',
    });

    expect(headers).toMatchObject({
      'access-control-allow-origin': ORIGIN,
      'access-control-allow-methods': expect.stringContaining('DELETE'),
      'access-control-allow-headers': 'authorization',
    });
  });

  test('does not allow an unlisted origin', async ({ startInstance }) => {
    const api = await startInstance({ CORS_ORIGINS: ORIGIN });

    const { headers } = await api.http.get('/posts').set('Origin', 'https://other.example.com');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
