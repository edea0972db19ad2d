import type { IRouter } from 'express';
import type { AppContext } from '../context.js';
import { requireDevice, type DeviceResponse } from '../middleware/authentication.js';
import { readJsonBody } from '../middleware/bodyParsers.js';
import { parseInput, parseJsonBody } from '../validation.js';
import { createPostInputSchema, postInputSchema, postParamsSchema } from './schemas.js';
import { createPost, deleteAuthorPosts, deletePost, updatePost } from './service.js';

export function addPostRoutes(router: IRouter, context: AppContext): void {
  const authenticate = requireDevice(context);

  router.post('/posts', authenticate, readJsonBody, async (request, response: DeviceResponse) => {
    const input = parseJsonBody(createPostInputSchema, request);
    const { post, isNew } = await createPost(context, response.locals.caller, input);
    response.status(isNew ? 201 : 200).json(post);
  });

  router.put(
    '/posts/:id',
    authenticate,
    readJsonBody,
    async (request, response: DeviceResponse) => {
      const { id } = parseInput(postParamsSchema, request.params);
      const input = parseJsonBody(postInputSchema, request);
      response.json(await updatePost(context, response.locals.caller, id, input));
    },
  );

  router.delete('/posts/mine', authenticate, async (_request, response: DeviceResponse) => {
    await deleteAuthorPosts(context, response.locals.caller);
    response.status(204).end();
  });

  router.delete('/posts/:id', authenticate, async (request, response: DeviceResponse) => {
    const { id } = parseInput(postParamsSchema, request.params);
    await deletePost(context, response.locals.caller, id);
    response.status(204).end();
  });
}
