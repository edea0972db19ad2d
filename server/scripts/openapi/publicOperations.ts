import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { deviceCredentialsSchema, deviceRegistrationSchema } from '../../src/devices/schemas.js';
import { healthSchema } from '../../src/health/schemas.js';
import { photoParamsSchema } from '../../src/photos/schemas.js';
import { PAGE_SIZE } from '../../src/posts/pagination.js';
import { timelinePageSchema, timelineQuerySchema } from '../../src/timeline/schemas.js';
import {
  buildErrorResponses,
  buildJsonBody,
  buildJsonResponse,
  JPEG_CONTENT,
  JSON_BODY_ERRORS,
} from './builders.js';

export const publicOperations: RouteConfig[] = [
  {
    operationId: 'registerDevice',
    method: 'post',
    path: '/devices',
    summary: 'Exchange a device id for a token',
    description: 'A known `deviceId` keeps its `authorId` and posts; its old token is revoked.',
    request: { body: buildJsonBody(deviceRegistrationSchema) },
    responses: {
      201: buildJsonResponse('The new credentials.', deviceCredentialsSchema),
      ...buildErrorResponses('invalid_request', 'rate_limited', ...JSON_BODY_ERRORS),
    },
  },
  {
    operationId: 'listPosts',
    method: 'get',
    path: '/posts',
    summary: 'List the visible posts served on the current Japan day, newest first',
    request: { query: timelineQuerySchema },
    responses: {
      200: buildJsonResponse(`Up to ${PAGE_SIZE} posts.`, timelinePageSchema),
      ...buildErrorResponses('invalid_request'),
    },
  },
  {
    operationId: 'getPhoto',
    method: 'get',
    path: '/photos/{key}',
    summary: 'Download a photo',
    description: 'The photo of a hidden post requires the admin token.',
    security: [{}, { adminToken: [] }],
    request: { params: photoParamsSchema },
    responses: {
      200: { description: 'The photo.', content: JPEG_CONTENT },
      304: { description: '`If-None-Match` matches, and the photo is still accessible.' },
      ...buildErrorResponses('invalid_request', 'photo_not_found'),
    },
  },
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server can query its database',
    responses: {
      200: buildJsonResponse('The server is ready.', healthSchema),
      ...buildErrorResponses('database_unavailable'),
    },
  },
];
