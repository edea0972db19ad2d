import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { addDeviceRoutes } from './devices/routes.js';
import { addHealthRoutes } from './health/routes.js';
import { disableHttpCaching } from './middleware/cacheControl.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createWriteRateLimiter } from './middleware/rateLimiters.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { addModerationRoutes } from './moderation/routes.js';
import { addPhotoRoutes } from './photos/routes.js';
import { addPostRoutes } from './posts/routes.js';
import { addTimelineRoutes } from './timeline/routes.js';

export function createApp(context: AppContext): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('x-powered-by');
  // JSON responses are not cacheable, so hashing their bodies would be wasted work.
  app.disable('etag');

  // Photos are public and are embedded from other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (config.CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] }));
  }
  app.use(disableHttpCaching);

  // These routes precede the request logger, whose overhead is large next to a cached read.
  addTimelineRoutes(app, context);
  addHealthRoutes(app, context);

  app.use(createRequestLogger(logger));
  app.use(createWriteRateLimiter(config));
  addDeviceRoutes(app, context);
  addPostRoutes(app, context);
  addPhotoRoutes(app, context);
  addModerationRoutes(app, context);

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
