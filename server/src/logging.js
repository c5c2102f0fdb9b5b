import {LogController} from 'fastify';

/** Logs one line for each request, with the route pattern in place of the client's URL. */
class RequestLogController extends LogController {
  incomingRequest() {}

  routeNotFound() {}

  requestCompleted(error, request, reply) {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        userId: request.account?.userId,
      },
      'Request completed',
    );
  }
}

// The default serializer copies every property, and pg attaches row values and its client.
function serializeError({name, code, reason, message, stack}) {
  return reason ? {reason, message} : {type: name, code, message, stack};
}

export function createLoggingOptions(level) {
  return {
    logController: new RequestLogController(),
    logger: {level, serializers: {err: serializeError, req: ({method}) => ({method})}},
  };
}
