import {selectIsDemoMode} from '../settings/settingsSlice';
import {selectActivePairing} from './pairingSlice';

const DEMO_SENDER = {portalUrl: null, userId: null};

/** The `{portalUrl, userId}` that new messages belong to, or null when dictation is unavailable. */
export function selectSender(state) {
  return selectIsDemoMode(state) ? DEMO_SENDER : selectActivePairing(state);
}

/** A colleague id in `record` identifies the same person only for the sender that stored it. */
export function belongsToSender(record, sender) {
  return (
    Boolean(sender) && record.portalUrl === sender.portalUrl && record.userId === sender.userId
  );
}
