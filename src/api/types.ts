import type { components } from './schema';

type Schemas = components['schemas'];

export type CreatePostInput = Schemas['CreatePostInput'];
export type DeviceCredentials = Schemas['DeviceCredentials'];
export type DeviceRegistration = Schemas['DeviceRegistration'];
export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];
export type Post = Schemas['Post'];
export type PostInput = Schemas['PostInput'];
export type TimelinePage = Schemas['TimelinePage'];
export type UploadedPhoto = Schemas['UploadedPhoto'];

/** The part of a post that comes from its record. */
export type PostContent = Omit<PostInput, 'nickname'>;
