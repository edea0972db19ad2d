import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { authorParamsSchema, moderationPageSchema } from '../../src/moderation/schemas.js';
import { PAGE_SIZE, pageQuerySchema } from '../../src/posts/pagination.js';
import { postParamsSchema } from '../../src/posts/schemas.js';
import { AUTHENTICATED_WRITE_ERRORS, buildErrorResponses, buildJsonResponse } from './builders.js';

export const adminOperations: RouteConfig[] = [
  {
    operationId: 'listModeratedPosts',
    method: 'get',
    path: '/admin/posts',
    summary: 'List the reported or hidden posts of any day, newest first',
    request: { query: pageQuerySchema },
    responses: {
      200: buildJsonResponse(`Up to ${PAGE_SIZE} posts.`, moderationPageSchema),
      ...buildErrorResponses('invalid_request', 'unauthorized'),
    },
  },
  {
    operationId: 'hidePost',
    method: 'post',
    path: '/admin/posts/{id}/hide',
    summary: 'Hide a post and its photo',
    request: { params: postParamsSchema },
    responses: {
      204: { description: 'The post is hidden.' },
      ...buildErrorResponses(...AUTHENTICATED_WRITE_ERRORS, 'post_not_found'),
    },
  },
  {
    operationId: 'unhidePost',
    method: 'post',
    path: '/admin/posts/{id}/unhide',
    summary: 'Show a post and dismiss its reports',
    description: 'Resets `reportCount`. The earlier reporters are not counted again.',
    request: { params: postParamsSchema },
    responses: {
      204: { description: 'The post is visible.' },
      ...buildErrorResponses(...AUTHENTICATED_WRITE_ERRORS, 'post_not_found'),
    },
  },
  {
    operationId: 'banAuthor',
    method: 'post',
    path: '/admin/authors/{authorId}/ban',
    summary: 'Ban an author and hide their posts',
    description: 'A banned author can still delete their posts; their other writes are 403.',
    request: { params: authorParamsSchema },
    responses: {
      204: { description: 'The author is banned.' },
      ...buildErrorResponses(...AUTHENTICATED_WRITE_ERRORS, 'author_not_found'),
    },
  },
];
