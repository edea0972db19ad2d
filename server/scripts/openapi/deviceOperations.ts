import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { sequenceHeadersSchema } from '../../src/devices/schemas.js';
import type { ErrorCode } from '../../src/errors.js';
import { MAX_PHOTO_BODY_BYTES } from '../../src/middleware/bodyParsers.js';
import { AUTO_HIDE_REPORT_COUNT } from '../../src/moderation/service.js';
import { MAX_PHOTO_EDGE_PX } from '../../src/photos/sanitizeJpeg.js';
import { uploadedPhotoSchema } from '../../src/photos/schemas.js';
import { DAILY_POST_LIMIT } from '../../src/posts/policy.js';
import {
  createPostInputSchema,
  postInputSchema,
  postParamsSchema,
  postSchema,
} from '../../src/posts/schemas.js';
import {
  AUTHENTICATED_WRITE_ERRORS,
  buildErrorResponses,
  buildJsonBody,
  buildJsonResponse,
  JPEG_CONTENT,
  JSON_BODY_ERRORS,
} from './builders.js';

const POST_INPUT_ERRORS: ErrorCode[] = [...JSON_BODY_ERRORS, 'nickname_not_allowed'];
const OWNER_WRITE_ERRORS: ErrorCode[] = [...AUTHENTICATED_WRITE_ERRORS, 'request_superseded'];
const EXISTING_POST_ERRORS: ErrorCode[] = ['author_banned', 'post_not_found'];
const OWNED_POST_REQUEST = { params: postParamsSchema, headers: sequenceHeadersSchema };

export const deviceOperations: RouteConfig[] = [
  {
    operationId: 'createPost',
    method: 'post',
    path: '/posts',
    summary: 'Publish a post',
    description: `A device can create ${DAILY_POST_LIMIT} posts per Japan day, deleted posts included.`,
    request: { headers: sequenceHeadersSchema, body: buildJsonBody(createPostInputSchema) },
    responses: {
      200: buildJsonResponse(
        'The device already owns this `id`; the post was updated.',
        postSchema,
      ),
      201: buildJsonResponse('The new post.', postSchema),
      ...buildErrorResponses(
        ...OWNER_WRITE_ERRORS,
        ...POST_INPUT_ERRORS,
        'author_banned',
        'post_id_conflict',
        'daily_limit_reached',
      ),
    },
  },
  {
    operationId: 'deleteMyPosts',
    method: 'delete',
    path: '/posts/mine',
    summary: 'Delete all posts and photos of the device',
    request: { headers: sequenceHeadersSchema },
    responses: {
      204: { description: 'The device has no posts left.' },
      ...buildErrorResponses(...OWNER_WRITE_ERRORS),
    },
  },
  {
    operationId: 'updatePost',
    method: 'put',
    path: '/posts/{id}',
    summary: 'Replace the content of a post',
    description: 'Keeps `createdAt`, the photo, the reports and the hidden state.',
    request: { ...OWNED_POST_REQUEST, body: buildJsonBody(postInputSchema) },
    responses: {
      200: buildJsonResponse('The updated post.', postSchema),
      ...buildErrorResponses(...OWNER_WRITE_ERRORS, ...EXISTING_POST_ERRORS, ...POST_INPUT_ERRORS),
    },
  },
  {
    operationId: 'deletePost',
    method: 'delete',
    path: '/posts/{id}',
    summary: 'Delete a post and its photo',
    description: 'Idempotent. Afterwards the id cannot be created, even if it was unknown.',
    request: OWNED_POST_REQUEST,
    responses: {
      204: { description: 'The post is deleted.' },
      ...buildErrorResponses(...OWNER_WRITE_ERRORS, 'post_not_found'),
    },
  },
  {
    operationId: 'uploadPhoto',
    method: 'post',
    path: '/posts/{id}/photo',
    summary: 'Set or replace the photo of a post',
    description: `A JPEG of at most ${MAX_PHOTO_BODY_BYTES} bytes and ${MAX_PHOTO_EDGE_PX} px on the long edge. It is re-encoded without metadata.`,
    request: { ...OWNED_POST_REQUEST, body: { required: true, content: JPEG_CONTENT } },
    responses: {
      201: buildJsonResponse('The key of the stored photo.', uploadedPhotoSchema),
      ...buildErrorResponses(
        ...OWNER_WRITE_ERRORS,
        ...EXISTING_POST_ERRORS,
        'invalid_photo',
        'payload_too_large',
      ),
    },
  },
  {
    operationId: 'deletePhoto',
    method: 'delete',
    path: '/posts/{id}/photo',
    summary: 'Delete the photo of a post',
    request: OWNED_POST_REQUEST,
    responses: {
      204: { description: 'The post has no photo.' },
      ...buildErrorResponses(...OWNER_WRITE_ERRORS, ...EXISTING_POST_ERRORS),
    },
  },
  {
    operationId: 'reportPost',
    method: 'post',
    path: '/posts/{id}/report',
    summary: 'Report a post',
    description: `Counts once per device. Reports from ${AUTO_HIDE_REPORT_COUNT} devices hide the post.`,
    request: { params: postParamsSchema },
    responses: {
      204: { description: 'The report is recorded.' },
      ...buildErrorResponses(...AUTHENTICATED_WRITE_ERRORS, ...EXISTING_POST_ERRORS),
    },
  },
];
