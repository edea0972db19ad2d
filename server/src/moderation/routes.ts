import type { IRouter } from 'express';
import type { AppContext } from '../context.js';
import { requireAdmin, requireDevice, type DeviceResponse } from '../middleware/authentication.js';
import { pageQuerySchema } from '../posts/pagination.js';
import { postParamsSchema } from '../posts/schemas.js';
import { parseInput } from '../validation.js';
import { authorParamsSchema } from './schemas.js';
import { banAuthor, getModerationPage, hidePost, reportPost, unhidePost } from './service.js';

export function addModerationRoutes(router: IRouter, context: AppContext): void {
  const authenticate = requireDevice(context);

  router.post('/posts/:id/report', authenticate, async (request, response: DeviceResponse) => {
    const { id } = parseInput(postParamsSchema, request.params);
    await reportPost(context, { postId: id, reporterId: response.locals.caller.authorId });
    response.status(204).end();
  });

  router.use('/admin', requireAdmin(context));

  router.get('/admin/posts', async (request, response) => {
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await getModerationPage(context, cursor));
  });

  router.post('/admin/posts/:id/hide', async (request, response) => {
    const { id } = parseInput(postParamsSchema, request.params);
    await hidePost(context, id);
    response.status(204).end();
  });

  router.post('/admin/posts/:id/unhide', async (request, response) => {
    const { id } = parseInput(postParamsSchema, request.params);
    await unhidePost(context, id);
    response.status(204).end();
  });

  router.post('/admin/authors/:authorId/ban', async (request, response) => {
    const { authorId } = parseInput(authorParamsSchema, request.params);
    await banAuthor(context, authorId);
    response.status(204).end();
  });
}
