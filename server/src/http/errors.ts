import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An error whose `code` and `message` are safe to return to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `${resourceName} not found`);
}

function toHttpError(error: FastifyError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  // Validation messages name the field and the rule, never the value.
  if (error.validation) return new HttpError(400, 'invalid_request', error.message);
  if (error.statusCode === undefined || error.statusCode >= 500) return undefined;
  const isBodyError = error.code?.startsWith('FST_ERR_CTP_');
  return new HttpError(
    error.statusCode,
    'invalid_request',
    isBodyError ? error.message : 'Invalid request',
  );
}

/** Fastify's default handler returns `error.message`, which for Drizzle holds query parameters. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const httpError = toHttpError(error);
  if (!httpError) request.log.error({ err: error }, 'Request failed');
  const { statusCode, code, message } =
    httpError ?? new HttpError(500, 'internal_error', 'Internal server error');
  void reply.status(statusCode).type('application/json').send({ code, message });
}
