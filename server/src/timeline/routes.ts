import type { IRouter } from 'express';
import type { AppContext } from '../context.js';
import { parseInput } from '../validation.js';
import { timelineQuerySchema } from './schemas.js';
import { getTimelinePageJson } from './service.js';

export function addTimelineRoutes(router: IRouter, context: AppContext): void {
  router.get('/posts', async (request, response) => {
    const { cursor } = parseInput(timelineQuerySchema, request.query);
    const pageJson = await getTimelinePageJson(context, cursor);
    response.type('application/json; charset=utf-8').send(pageJson);
  });
}
