import express from 'express';

const MAX_JSON_BODY_BYTES = 16 * 1024;
export const MAX_PHOTO_BODY_BYTES = 5 * 1024 * 1024;

export const readJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });
export const readJpegBody = express.raw({ type: 'image/jpeg', limit: MAX_PHOTO_BODY_BYTES });
