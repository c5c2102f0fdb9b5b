import {z} from 'zod';
import {getNotice, getSignInError} from '../page/pageTexts.js';
import {SESSION_LIFETIME_SECONDS} from '../services/sessionService.js';
import {reportError} from './reportError.js';

const SESSION_COOKIE = '__Secure-vestochka-session';

const formSchema = z.record(z.string(), z.string());

export function renderSignInPage(reply, {noticeName, error, login = ''}) {
  const notice = getNotice(noticeName);
  return reply.view('signIn', {csrfToken: reply.generateCsrf(), notice, error, login});
}

export function registerSessionRoutes(page, {config, services: {sessions}}) {
  page.addHook('preHandler', async request => {
    const token = request.cookies[SESSION_COOKIE];
    request.account = token ? await sessions.findAccount(token) : null;
  });

  // The form posts to the page itself, so the address is still valid after a failed sign-in.
  page.post('/', {preHandler: page.csrfProtection}, async (request, reply) => {
    const form = formSchema.parse({...request.body});
    try {
      const token = await sessions.createSession(form, request.ip);
      reply.setCookie(SESSION_COOKIE, token, {maxAge: SESSION_LIFETIME_SECONDS});
      return reply.redirect(`${page.prefix}/`, 303);
    } catch (error) {
      const {statusCode, message} = getSignInError(config.CONNECTOR, reportError(error, request));
      return renderSignInPage(reply.code(statusCode), {error: message, login: form.login});
    }
  });

  page.post('/sign-out', {preHandler: page.csrfProtection}, async (request, reply) => {
    if (request.account) {
      await sessions.deleteSession(request.cookies[SESSION_COOKIE]);
    }
    return reply.clearCookie(SESSION_COOKIE).redirect(`${page.prefix}/`, 303);
  });
}
