import type { AxiosRequestConfig } from 'axios';

import type { ApiConfig } from '../platform/appConfig';
import {
  createIdentityProvider,
  type DeviceIdentity,
  type IdentityDependencies,
} from './deviceIdentity';
import { createHttpClient, getErrorCode } from './httpClient';
import type { CreatePostInput, Post, PostInput, TimelinePage, UploadedPhoto } from './types';

const UPLOAD_TIMEOUT_MS = 60_000;

export interface TimelineApi {
  listPosts(cursor: string | null): Promise<TimelinePage>;
  getPhotoUrl(photoKey: string): string;
  /** Idempotent: repeating `postId` updates the post that the first request created. */
  createPost(postId: string, input: PostInput): Promise<Post>;
  updatePost(postId: string, input: PostInput): Promise<Post>;
  /** Also succeeds for an unknown `postId`, which the server then refuses to create. */
  deletePost(postId: string): Promise<void>;
  deleteAllPosts(): Promise<void>;
  uploadPhoto(postId: string, jpeg: Uint8Array): Promise<UploadedPhoto>;
  deletePhoto(postId: string): Promise<void>;
  reportPost(postId: string): Promise<void>;
}

function addIdentityHeaders(
  request: AxiosRequestConfig,
  { authToken, requestSequence }: DeviceIdentity,
): AxiosRequestConfig {
  const headers = { Authorization: `Bearer ${authToken}`, 'Request-Sequence': requestSequence };
  return { ...request, headers: { ...request.headers, ...headers } };
}

/**
 * The publish queue sends one request at a time, so the one that it awaits is superseded only if
 * the stored sequence is behind the server's, as after the phone is restored from a backup.
 */
function isIdentityOutdated(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'unauthorized' || errorCode === 'request_superseded';
}

export function createTimelineApi(
  config: ApiConfig,
  identityDependencies: IdentityDependencies,
): TimelineApi {
  const httpClient = createHttpClient(config);
  const acquireIdentity = createIdentityProvider(httpClient, identityDependencies);

  async function sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
    return (await httpClient.request<Body>(request)).data;
  }

  async function sendDeviceRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
    const identity = await acquireIdentity();
    try {
      return await sendRequest(addIdentityHeaders(request, identity));
    } catch (error) {
      if (!isIdentityOutdated(error)) throw error;
      return sendRequest(addIdentityHeaders(request, await acquireIdentity(identity.authToken)));
    }
  }

  return {
    listPosts: (cursor) => sendRequest({ url: '/posts', params: { day: 'today', cursor } }),
    getPhotoUrl:
      config.getPhotoUrl ?? ((photoKey) => httpClient.getUri({ url: `/photos/${photoKey}` })),
    createPost(postId, input) {
      const data: CreatePostInput = { id: postId, ...input };
      return sendDeviceRequest({ method: 'POST', url: '/posts', data });
    },
    updatePost: (postId, data) =>
      sendDeviceRequest({ method: 'PUT', url: `/posts/${postId}`, data }),
    deletePost: (postId) => sendDeviceRequest({ method: 'DELETE', url: `/posts/${postId}` }),
    deleteAllPosts: () => sendDeviceRequest({ method: 'DELETE', url: '/posts/mine' }),
    uploadPhoto: (postId, jpeg) =>
      sendDeviceRequest({
        method: 'POST',
        url: `/posts/${postId}/photo`,
        headers: { 'Content-Type': 'image/jpeg' },
        // Given a typed array, axios would send its entire backing buffer.
        data: new Uint8Array(jpeg).buffer,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    deletePhoto: (postId) => sendDeviceRequest({ method: 'DELETE', url: `/posts/${postId}/photo` }),
    reportPost: (postId) => sendDeviceRequest({ method: 'POST', url: `/posts/${postId}/report` }),
  };
}
