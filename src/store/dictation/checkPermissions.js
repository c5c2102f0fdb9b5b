import {PERMISSION_STATUS} from '../../services/permissionStatus';
import {ABORT_REASON} from '../draft/draftConstants';

const {denied, granted} = PERMISSION_STATUS;

function getDenialReason({microphone, speech}) {
  if (microphone === denied) {
    return ABORT_REASON.microphoneDenied;
  }
  return speech === denied ? ABORT_REASON.speechDenied : null;
}

/**
 * Resolves to null if listening may start, otherwise to an ABORT_REASON value.
 * A system prompt ends the hold, so listening does not start after one, whatever the answer.
 */
export async function checkPermissions(speechRecognizer) {
  const permissions = await speechRecognizer.getPermissions();
  if (permissions.microphone === granted && permissions.speech === granted) {
    return null;
  }
  return (
    getDenialReason(permissions) ??
    getDenialReason(await speechRecognizer.requestPermissions()) ??
    ABORT_REASON.permissionsGranted
  );
}
