import path from 'node:path';
import { z } from 'zod';
import { formatIssues } from './validation.js';

const MIN_ADMIN_TOKEN_LENGTH = 32;

const positiveIntegerSchema = z.coerce.number().int().positive();

const commaSeparatedListSchema = z.string().transform((value) =>
  value
    .split(/[,、，]/)
    .map((item) => item.trim())
    .filter((item) => item !== ''),
);

const databaseUrlSchema = z
  .string('is required')
  .refine(
    (value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(value),
    'must be a postgres:// URL, with special characters in the password percent-encoded',
  );

const originSchema = z
  .string()
  .refine(
    (value) => URL.canParse(value) && new URL(value).origin === value,
    'must be an origin without a path, such as https://example.com',
  );

export const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  ADMIN_TOKEN: z
    .string('is required')
    .min(MIN_ADMIN_TOKEN_LENGTH, `must have at least ${MIN_ADMIN_TOKEN_LENGTH} characters`)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
  PHOTO_DIRECTORY: z.string('is required').transform((directory) => path.resolve(directory)),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: commaSeparatedListSchema.pipe(z.array(originSchema)).default([]),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  POST_RETENTION_DAYS: positiveIntegerSchema.max(36_500).default(30),
  DEVICE_REGISTRATIONS_PER_HOUR: positiveIntegerSchema.default(120),
  WRITE_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
  BLOCKED_NICKNAME_TERMS: commaSeparatedListSchema.default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/**
 * Parses `environment` with `configSchema` or a subset of it. An empty variable counts as unset.
 * The error names every invalid variable and never includes a value.
 */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new ConfigError(`Invalid configuration. ${formatIssues(result.error)}`);
  }
  return result.data;
}
