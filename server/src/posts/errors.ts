import { ApiError } from '../errors.js';

/** Owner routes also throw this for the post of another device. */
export class PostNotFoundError extends ApiError {
  constructor(postId: string) {
    super('post_not_found', `Post ${postId} not found`);
  }
}
