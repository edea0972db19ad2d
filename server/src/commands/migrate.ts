import { pino } from 'pino';
import { configSchema, parseEnvironment } from '../config.js';
import { applyMigrations } from '../db/migrations.js';
import { runMain } from '../lifecycle.js';

const migrateConfigSchema = configSchema.pick({ DATABASE_URL: true, LOG_LEVEL: true });

runMain(async () => {
  const config = parseEnvironment(migrateConfigSchema, process.env);
  await applyMigrations(config.DATABASE_URL);
  pino({ level: config.LOG_LEVEL }).info('database schema is up to date');
});
