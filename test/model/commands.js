import {editsChanged} from '../../src/store/draft/draftSlice';
import {cancelCountdown, sendDraft, startCountdown} from '../../src/store/draft/draftThunks';
import {editDraft, saveEdits} from '../../src/store/draft/editThunks';
import {selectFeedMessages} from '../../src/store/messages/messageSelectors';
import {deleteMessage, retryMessage} from '../../src/store/messages/messageThunks';
import {selectActivePairing} from '../../src/store/pairing/pairingSlice';
import {selectSender} from '../../src/store/pairing/sender';
import {setDemoMode} from '../../src/store/settings/setDemoMode';
import {advanceTime} from '../support/testStores';

const RECIPIENTS = [
  {spokenName: 'Ивану Петрову', recipientName: 'Иван Петров'},
  {spokenName: 'Анне Смирновой', recipientName: 'Анна Смирнова'},
];
const WAIT_DURATIONS_MS = [1, 1000, 2999, 3000, 13000];

function pickItem(items, choice) {
  return items[choice % items.length];
}

function createBody(run) {
  run.bodyCount += 1;
  return `заказ номер ${run.bodyCount}`;
}

// One choice in three switches the fault on, so that most deliveries can succeed.
function createFaultCommand(applyFault) {
  return ({app}, choice) => applyFault(app, choice % 3 === 0);
}

function createSwitchCommand(switchName) {
  return createFaultCommand(({portal}, isOn) =>
    Object.assign(portal.switches, {[switchName]: isOn}),
  );
}

// Each command applies one event to `run.app` and to `run.model`; `choice` is a random integer.
export const COMMANDS = {
  async dictateMessage(run, choice) {
    if (!run.model.draft && selectSender(run.app.getState())) {
      const {spokenName, recipientName} = pickItem(RECIPIENTS, choice);
      const body = createBody(run);
      await run.app.dictatePhrase(`Скажи ${spokenName}, что ${body}`);
      run.model.createDraft({body, recipientName});
    }
  },
  async waitSomeTime({model}, choice) {
    const durationMs = pickItem(WAIT_DURATIONS_MS, choice);
    await advanceTime(durationMs);
    model.advanceTime(durationMs);
  },
  sendDraftNow({app, model}) {
    app.dispatch(sendDraft());
    model.submitDraft();
  },
  cancelDraft({app, model}) {
    app.dispatch(cancelCountdown());
    model.clearDraft();
  },
  continueCountdown({app, model}) {
    app.dispatch(startCountdown());
    if (model.draft?.remainingMs === null) {
      model.setCountdownRunning(true);
    }
  },
  editBody(run) {
    const body = createBody(run);
    [editDraft(), editsChanged({body}), saveEdits()].forEach(action => run.app.dispatch(action));
    if (run.model.draft) {
      run.model.draft.message.body = body;
      run.model.setCountdownRunning(true);
    }
  },
  leaveApp({app, model}) {
    app.services.appLifecycle.setActive(false);
    app.services.appLifecycle.setActive(true);
    model.setCountdownRunning(false);
  },
  async relaunchApp(run) {
    run.app = await run.app.relaunchApp();
    run.model.setCountdownRunning(false);
  },
  retryAllMessages({app}) {
    app.getMessages().forEach(({localId}) => app.dispatch(retryMessage(localId)));
  },
  deleteFeedMessage({app, model}, choice) {
    const message = pickItem(selectFeedMessages(app.getState()), choice);
    if (message) {
      app.dispatch(deleteMessage(message.localId));
      model.messages.find(({body}) => body === message.body).isDeleted = true;
    }
  },
  switchDemoMode({app, model}, choice) {
    model.isDemoMode = choice % 3 === 0;
    model.clearDraft();
    app.dispatch(setDemoMode(model.isDemoMode));
  },
  async pairDeviceAgain({app, model}) {
    if (!selectActivePairing(app.getState()) && (await app.services.networkMonitor.isConnected())) {
      app.portal.switches.slow = false;
      await app.pairDevice();
      model.isDemoMode = false;
      model.clearDraft();
    }
  },
  revokeToken: createFaultCommand(({portal}, isOn) => isOn && portal.revokeTokens()),
  setOffline: createFaultCommand(({services}, isOn) => services.networkMonitor.setConnected(!isOn)),
  setTimeouts: createSwitchCommand('slow'),
  setLostResponses: createSwitchCommand('responseLost'),
};
