import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { ErrorCode } from '../../src/errors.js';

export function expectError(response: Response, status: number, code: ErrorCode, messagePart = '') {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { code, message: expect.stringContaining(messagePart) },
  });
}
