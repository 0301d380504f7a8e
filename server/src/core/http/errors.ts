import { REFUSAL_STATUS, type RefusalBody } from '@payments-admin/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseTrouble } from '../db/trouble';
import { invalidFields, notFound, Refusal } from '../refusal';

export function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;

  if (error.validation) {
    if (error.validationContext === 'params') return notFound('record');
    const refusal = invalidFields(
      error.validation.map(({ instancePath, message }) => [
        instancePath.slice(1).replaceAll('/', '.'),
        `${message}`,
      ]),
    );
    return error.validationContext === 'headers' ? new Refusal('bad_request', refusal.message) : refusal;
  }

  if (error.statusCode === 413) return new Refusal('too_large', 'The request is too large');
  if (error.statusCode === 429)
    return new Refusal('rate_limited', 'Too many requests. Try again in a minute.');
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad_request', error.message);

  const trouble = databaseTrouble(error);
  if (trouble) return new Refusal('unavailable', `${trouble}. Try again shortly.`);
  return new Refusal('internal', 'Something went wrong on the server');
}

export function sendRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = asRefusal(error);
  const status = REFUSAL_STATUS[code];
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  void reply.status(status).send({ code, message, fields, requestId: request.id } satisfies RefusalBody);
}
