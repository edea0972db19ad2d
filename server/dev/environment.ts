import { fileURLToPath } from 'node:url';

/** Development credentials. Nothing under src/ may import this module. */
export const DEV_ADMIN_TOKEN = 'development-admin-token-not-for-production';
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ramen_check_log_dev';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export const DEV_ENVIRONMENT = {
  ADMIN_TOKEN: DEV_ADMIN_TOKEN,
  PHOTO_DIRECTORY: fileURLToPath(new URL('../.photos', import.meta.url)),
  CORS_ORIGINS: 'http://localhost:8082,http://127.0.0.1:8082',
};

/** Test suites and benchmarks send all their requests from one IP address. */
export const UNRESTRICTED_RATE_LIMITS = {
  DEVICE_REGISTRATIONS_PER_HOUR: '1000000000',
  WRITE_REQUESTS_PER_MINUTE: '1000000000',
};
