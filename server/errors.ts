import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyInstance } from 'fastify';

/** An error whose message is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Identifies a library's error, as in `ETIMEDOUT`, for logs that must not contain its message. */
export function getErrorCode(error: unknown): string {
  return (error as NodeJS.ErrnoException | undefined)?.code ?? 'no error code';
}

export function registerErrorHandlers(app: FastifyInstance): void {
  function toHttpError(error: FastifyError | HttpError): HttpError {
    if (error instanceof HttpError) return error;
    if (error.statusCode && error.statusCode < 500) return new HttpError(error.statusCode, error.message);
    app.log.error(error);
    return new HttpError(500, 'The request failed on the server');
  }

  app.setErrorHandler<FastifyError | HttpError>((error, _request, reply) => {
    const { statusCode, message, headers } = toHttpError(error);
    return reply
      .code(statusCode)
      .headers({ ...headers, 'cache-control': 'no-store' })
      .send({ statusCode, error: STATUS_CODES[statusCode], message });
  });

  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'No route matches this method and path');
  });
}
