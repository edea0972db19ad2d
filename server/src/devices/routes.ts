import type { IRouter } from 'express';
import type { AppContext } from '../context.js';
import { readJsonBody } from '../middleware/bodyParsers.js';
import { createRegistrationRateLimiter } from '../middleware/rateLimiters.js';
import { parseJsonBody } from '../validation.js';
import { deviceRegistrationSchema } from './schemas.js';
import { registerDevice } from './service.js';

export function addDeviceRoutes(router: IRouter, context: AppContext): void {
  const limitRegistrations = createRegistrationRateLimiter(context.config);

  router.post('/devices', limitRegistrations, readJsonBody, async (request, response) => {
    // The nickname is stored only with each post, so deleting the posts erases it.
    const { deviceId } = parseJsonBody(deviceRegistrationSchema, request);
    response.status(201).json(await registerDevice(context, deviceId));
  });
}
