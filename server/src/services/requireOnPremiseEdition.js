import {Reason, ServiceError} from '../ServiceError.js';

export function requireOnPremiseEdition(edition) {
  if (edition !== 'on-premise') {
    throw new ServiceError(Reason.CLOUD_EDITION, `edition must be on-premise, received ${edition}`);
  }
}
