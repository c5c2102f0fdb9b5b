import {createRequire} from 'node:module';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const require = createRequire(path.join(PROJECT_DIRECTORY, 'package.json'));

// The app's modules are written for Metro, so Node loads them through the app's Babel preset.
require('@babel/register')({
  cwd: PROJECT_DIRECTORY,
  only: ['src', 'test'].map(directory => path.join(PROJECT_DIRECTORY, directory)),
  cache: false,
});

export const {createPortalClient} = require('./src/services/portal/createPortalClient');
export const {selectRevocationCode} = require('./src/store/pairing/pairingSlice');
export const {unpairDevice} = require('./src/store/pairing/unpairingThunks');
export const {createTestStore} = require('./test/support/createTestStore');
