import {createCredentialRepository} from './credentialRepository.js';
import {createDeliveryRepository} from './deliveryRepository.js';
import {createMaintenanceRepository} from './maintenanceRepository.js';
import {createPairingCodeRepository} from './pairingCodeRepository.js';
import {createPairingRepository} from './pairingRepository.js';
import {createRateLimitRepository} from './rateLimitRepository.js';
import {createSessionRepository} from './sessionRepository.js';

export function createRepositories(pool) {
  return {
    credentials: createCredentialRepository(pool),
    deliveries: createDeliveryRepository(pool),
    maintenance: createMaintenanceRepository(pool),
    pairingCodes: createPairingCodeRepository(pool),
    pairings: createPairingRepository(pool),
    rateLimits: createRateLimitRepository(pool),
    sessions: createSessionRepository(pool),
  };
}
