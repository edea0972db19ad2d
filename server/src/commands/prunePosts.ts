import { pino } from 'pino';
import { configSchema, parseEnvironment } from '../config.js';
import { closeDatabase, openDatabase } from '../db/database.js';
import { runMain } from '../lifecycle.js';
import { PhotoStore } from '../photos/photoStore.js';
import { prunePosts } from '../retention/service.js';
import { systemClock } from '../time.js';

const pruneConfigSchema = configSchema.pick({
  DATABASE_URL: true,
  PHOTO_DIRECTORY: true,
  POST_RETENTION_DAYS: true,
  LOG_LEVEL: true,
});

runMain(async () => {
  const config = parseEnvironment(pruneConfigSchema, process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const photoStore = await PhotoStore.open(config.PHOTO_DIRECTORY);
  const database = openDatabase(config.DATABASE_URL, logger);
  try {
    const context = { clock: systemClock, database, photoStore };
    const result = await prunePosts(context, config.POST_RETENTION_DAYS);
    logger.info(result, 'expired posts deleted');
  } finally {
    await closeDatabase(database);
  }
});
