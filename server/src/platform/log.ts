import type { FastifyRequest } from 'fastify';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

export type Log = Logger;

/** JSON lines with no personal data: a request is its route's pattern, and an error drops the values that it carries. */
export function createLog(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Log {
  const serializers = {
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
    err: (error: NodeJS.ErrnoException) => ({
      type: error.name,
      code: error.code,
      // Mail servers quote the recipient in their refusals.
      stack: (error.stack ?? error.message).replace(
        /[\w.+'-]+@[\w-]+\.[\w.-]+/g,
        '[email]',
      ),
    }),
  };
  return pino({ level, serializers, hooks: { logMethod } }, destination);
}

/** Without a message of its own, pino would log the error's, unredacted. */
function logMethod(
  this: Logger,
  args: Parameters<Logger['info']>,
  method: Logger['info'],
): void {
  if (args.length === 1 && typeof args[0] === 'object') args.push('');
  method.apply(this, args);
}
