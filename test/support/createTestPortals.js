import {createFakePortal} from '../../dev/fake-portal/createFakePortal';
import {createPortalClient} from '../../src/services/portal/createPortalClient';
import {createFakeNetwork} from '../fakes/createFakeNetwork';

export const PORTAL_URL = 'https://portal.example.ru/voice';
export const OTHER_PORTAL_URL = 'https://other.example.ru';

/** Two fake portals and the real portal client, connected in memory. */
export function createTestPortals() {
  const portal = createFakePortal();
  const otherPortal = createFakePortal();
  const network = createFakeNetwork({[PORTAL_URL]: portal, [OTHER_PORTAL_URL]: otherPortal});

  return {
    portal,
    otherPortal,
    portalClient: createPortalClient({adapter: network.adapter}),
    requests: network.requests,
    getRequestCount: path =>
      network.requests.filter(request => request.path === `/api/v1/${path}`).length,

    /** Gives `response` to every later request to `portal`, as a proxy in front of it could. */
    overrideResponse(response) {
      network.hostsByUrl[PORTAL_URL] = {handleRequest: async () => response};
    },
  };
}
