import type { NextFunction, Request, Response } from 'express';

/** Prevents proxies and the phone's HTTP cache from serving a deleted or hidden post. */
export function disableHttpCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
