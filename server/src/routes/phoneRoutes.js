import QRCode from 'qrcode';
import {z} from 'zod';
import {getNotice} from '../page/pageTexts.js';
import {renderSignInPage} from './sessionRoutes.js';

const idParametersSchema = z.object({id: z.guid()});

export function registerPhoneRoutes(page, {services: {directory, pairings}}) {
  function renderPhonesPage(request, reply, {code, phones}) {
    return reply.view('phones', {
      code,
      csrfToken: reply.generateCsrf(),
      notice: getNotice(request.query.notice),
      phones,
      userName: request.account.userName,
    });
  }

  async function requireSession(request, reply) {
    if (!request.account) {
      return reply.redirect(`${page.prefix}/?notice=session-expired`, 303);
    }
  }

  page.get('/', async (request, reply) => {
    if (!request.account) {
      return renderSignInPage(reply, {noticeName: request.query.notice});
    }
    directory.prefetchDirectory(request.account);
    const {qrText, ...code} = await pairings.issueCode(request.account);
    const svg = await QRCode.toString(qrText, {type: 'svg'});
    const phones = await pairings.listPairings(request.account);
    return renderPhonesPage(request, reply, {code: {...code, svg}, phones});
  });

  page.get('/paired', {preHandler: requireSession}, async (request, reply) => {
    const phones = await pairings.listPairings(request.account);
    return phones.length > 0
      ? renderPhonesPage(request, reply, {phones})
      : reply.redirect(`${page.prefix}/`, 303);
  });

  page.get('/codes/:id', async request => {
    const {id} = idParametersSchema.parse(request.params);
    return {
      status: request.account ? await pairings.getCodeStatus(request.account, id) : 'expired',
    };
  });

  page.post(
    '/phones/:id/revoke',
    {preHandler: [page.csrfProtection, requireSession]},
    async (request, reply) => {
      await pairings.revokePairing(request.account, idParametersSchema.parse(request.params).id);
      return reply.redirect(`${page.prefix}/?notice=revoked`, 303);
    },
  );
}
