import type { IRouter } from 'express';
import type { AppContext } from '../context.js';
import { ApiError } from '../errors.js';
import {
  isAdminRequest,
  requireDevice,
  type DeviceResponse,
} from '../middleware/authentication.js';
import { readJpegBody } from '../middleware/bodyParsers.js';
import { postParamsSchema } from '../posts/schemas.js';
import { parseInput } from '../validation.js';
import { photoParamsSchema } from './schemas.js';
import { deletePhoto, getPhoto, uploadPhoto } from './service.js';

export function addPhotoRoutes(router: IRouter, context: AppContext): void {
  const authenticate = requireDevice(context);

  router.post(
    '/posts/:id/photo',
    authenticate,
    readJpegBody,
    async (request, response: DeviceResponse) => {
      const { id } = parseInput(postParamsSchema, request.params);
      if (!Buffer.isBuffer(request.body)) {
        throw new ApiError('invalid_photo', 'Expected a body with Content-Type image/jpeg');
      }
      response
        .status(201)
        .json(await uploadPhoto(context, response.locals.caller, id, request.body));
    },
  );

  router.delete('/posts/:id/photo', authenticate, async (request, response: DeviceResponse) => {
    const { id } = parseInput(postParamsSchema, request.params);
    await deletePhoto(context, response.locals.caller, id);
    response.status(204).end();
  });

  router.get('/photos/:key', async (request, response) => {
    const { key } = parseInput(photoParamsSchema, request.params);
    const jpeg = await getPhoto(context, key, { includeHidden: isAdminRequest(context, request) });
    // The content of a key never changes, but caches must revalidate: the post can become hidden.
    response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${key}"` });
    response.type('image/jpeg').send(jpeg);
  });
}
