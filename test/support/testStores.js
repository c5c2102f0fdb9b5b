// Stores for Jest tests, on fake timers and in-memory portals.
import {sendDraft} from '../../src/store/draft/draftThunks';
import {
  createFakeDeviceServices,
  createRelaunchedServices,
} from '../fakes/createFakeDeviceServices';
import {createTestPortals, OTHER_PORTAL_URL, PORTAL_URL} from './createTestPortals';
import {createTestStore, PHRASE} from './createTestStore';
import {dropPendingTimers} from './fakeClock';

export {PHRASE};
export const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

export async function createUnpairedStore({
  deviceServices = createFakeDeviceServices(),
  portals = createTestPortals(),
} = {}) {
  const services = {...deviceServices, portalClient: portals.portalClient};
  const testStore = await createTestStore({...services, advanceTime});

  return {
    ...testStore,
    ...portals,
    pairDevice: user => testStore.scanCode(portals.portal.createQrText(PORTAL_URL, user)),
    pairWithOtherPortal: () =>
      testStore.scanCode(portals.otherPortal.createQrText(OTHER_PORTAL_URL)),

    /** Kills the process, and resolves to a new one that has only the stored data. */
    relaunchApp() {
      dropPendingTimers();
      return createUnpairedStore({deviceServices: createRelaunchedServices(services), portals});
    },
  };
}

export async function createPairedStore() {
  const testStore = await createUnpairedStore();
  await testStore.pairDevice();
  await advanceTime(0);
  return testStore;
}

/** A store whose one message failed with a 401, which ended the pairing. */
export async function createRevokedStore() {
  const testStore = await createPairedStore();
  testStore.portal.revokeTokens();
  await testStore.sendPhrase(PHRASE);
  return testStore;
}

/** A store whose one message has just reached a portal that is too slow to answer in time. */
export async function createSendingStore() {
  const testStore = await createPairedStore();
  testStore.portal.switches.slow = true;
  await testStore.dictatePhrase(PHRASE);
  testStore.dispatch(sendDraft());
  await advanceTime(0);
  return testStore;
}
