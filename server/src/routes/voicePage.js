import path from 'node:path';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import view from '@fastify/view';
import {Eta} from 'eta';
import {getErrorPage} from '../page/pageTexts.js';
import * as viewHelpers from '../page/viewHelpers.js';
import {Reason} from '../ServiceError.js';
import {deriveKey} from '../services/secrets.js';
import {registerPhoneRoutes} from './phoneRoutes.js';
import {reportError} from './reportError.js';
import {registerSessionRoutes} from './sessionRoutes.js';

function renderErrorPage(reply, {reason}) {
  const {statusCode, ...texts} = getErrorPage(reason);
  return reply.code(statusCode).view('error', texts);
}

/** The server-rendered page where an employee signs in, pairs a phone and revokes it. */
export async function registerVoicePage(page, {config, services}) {
  const cookieOptions = {path: page.prefix || '/', httpOnly: true, secure: true, sameSite: 'lax'};

  await page.register(formBody);
  await page.register(cookie, {
    secret: deriveKey(config.ENCRYPTION_KEY, 'cookies'),
    parseOptions: cookieOptions,
  });
  await page.register(csrfProtection, {
    cookieKey: '__Secure-vestochka-csrf',
    cookieOpts: {...cookieOptions, signed: true},
  });
  await page.register(view, {
    engine: {eta: new Eta()},
    root: path.join(import.meta.dirname, '../page/views'),
    production: true,
    defaultContext: {
      ...viewHelpers,
      basePath: page.prefix,
      portalHost: viewHelpers.formatHost(config.PUBLIC_URL),
      connectorName: config.CONNECTOR,
    },
  });

  page.setErrorHandler((error, request, reply) =>
    renderErrorPage(reply, reportError(error, request)),
  );
  page.setNotFoundHandler((request, reply) => renderErrorPage(reply, {reason: Reason.NOT_FOUND}));

  registerSessionRoutes(page, {config, services});
  registerPhoneRoutes(page, {services});
}
