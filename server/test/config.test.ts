import { describe, expect, test } from 'vitest';
import { configSchema, parseEnvironment } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/timeline',
  ADMIN_TOKEN: 'a'.repeat(32),
  PHOTO_DIRECTORY: '/srv/photos',
};

function parseConfig(overrides = {}) {
  return parseEnvironment(configSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

describe('configuration', () => {
  test('has defaults for the optional variables', () => {
    expect(parseConfig()).toEqual({
      ...REQUIRED_VARIABLES,
      HOST: '127.0.0.1',
      PORT: 3000,
      CORS_ORIGINS: [],
      TRUST_PROXY: 0,
      POST_RETENTION_DAYS: 30,
      DEVICE_REGISTRATIONS_PER_HOUR: 120,
      WRITE_REQUESTS_PER_MINUTE: 600,
      BLOCKED_NICKNAME_TERMS: [],
      LOG_LEVEL: 'info',
    });
  });

  test('treats an empty variable as unset', () => {
    expect(parseConfig({ PORT: '' }).PORT).toBe(3000);
  });

  test('splits a list at commas and ignores spaces and empty items', () => {
    const config = parseConfig({ CORS_ORIGINS: 'https://a.example, http://localhost:8082,' });

    expect(config.CORS_ORIGINS).toEqual(['https://a.example', 'http://localhost:8082']);
  });

  test('splits a list at Japanese commas', () => {
    const config = parseConfig({ BLOCKED_NICKNAME_TERMS: '公式、店主，スタッフ' });

    expect(config.BLOCKED_NICKNAME_TERMS).toEqual(['公式', '店主', 'スタッフ']);
  });

  test.for([
    'postgresql://timeline:pass%2Fword@localhost:5432/timeline?sslmode=verify-full',
    'postgres:///timeline?host=/var/run/postgresql&user=timeline',
  ])('accepts DATABASE_URL=%s', (databaseUrl) => {
    expect(parseConfig({ DATABASE_URL: databaseUrl }).DATABASE_URL).toBe(databaseUrl);
  });

  test('names every missing variable', () => {
    expect(() => parseEnvironment(configSchema, {})).toThrow(
      /DATABASE_URL.*ADMIN_TOKEN.*PHOTO_DIRECTORY/,
    );
  });

  test.for([
    ['DATABASE_URL', 'localhost:5432'],
    ['DATABASE_URL', 'postgres://timeline:pass/word@localhost/timeline'],
    ['ADMIN_TOKEN', 'a'.repeat(31)],
    ['ADMIN_TOKEN', 'a passphrase with spaces is not a bearer token'],
    ['PORT', '70000'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'https://example.com/'],
    ['TRUST_PROXY', 'true'],
    ['POST_RETENTION_DAYS', '0'],
    ['WRITE_REQUESTS_PER_MINUTE', 'unlimited'],
  ])('rejects %s=%s', ([name, value]) => {
    expect(() => parseConfig({ [name]: value })).toThrow(name);
  });
});
