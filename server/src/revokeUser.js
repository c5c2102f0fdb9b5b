import {parseDatabaseUrl} from './config.js';
import {createCredentialRepository} from './repositories/credentialRepository.js';
import {createPool} from './repositories/database.js';

const USAGE = 'Usage: npm run revoke-user --workspace server -- <Bitrix24 user id or chat login>';

async function revokeUser(commandArguments) {
  if (commandArguments.length !== 1 || commandArguments[0].startsWith('-')) {
    throw new Error(USAGE);
  }
  const [userId] = commandArguments[0].trim().toLowerCase().split('@');
  const pool = createPool(parseDatabaseUrl(process.env), console);
  try {
    const {userName, pairingCount} = await createCredentialRepository(pool).deleteByUserId(userId);
    if (userName === null) {
      throw new Error(`User "${userId}" has no paired phone or session. Nothing was revoked.`);
    }
    console.log(`Revoked user "${userId}" (${userName}). Unpaired phones: ${pairingCount}.`);
  } finally {
    await pool.end();
  }
}

try {
  await revokeUser(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
