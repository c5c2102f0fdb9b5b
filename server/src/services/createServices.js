import {createCredentialService} from './credentialService.js';
import {createDeliveryService} from './deliveryService.js';
import {createDirectoryService} from './directoryService.js';
import {createMaintenanceService} from './maintenanceService.js';
import {createPairingService} from './pairingService.js';
import {createRateLimits} from './rateLimits.js';
import {createSessionService} from './sessionService.js';

export function createServices({config, connector, repositories, log}) {
  const credentials = createCredentialService({config, connector, repositories});
  const rateLimits = createRateLimits({config, repositories});
  const dependencies = {config, connector, repositories, log, credentials, rateLimits};
  return {
    credentials,
    deliveries: createDeliveryService(dependencies),
    directory: createDirectoryService(dependencies),
    maintenance: createMaintenanceService(dependencies),
    pairings: createPairingService(dependencies),
    sessions: createSessionService(dependencies),
  };
}
