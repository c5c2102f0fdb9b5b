import {ACCOUNT_COLUMNS} from './credentialRepository.js';

export function createPairingRepository(pool) {
  return {
    /** Also updates `last_used_at`, at most once a minute. */
    async findAccount(tokenHash) {
      const {rows} = await pool.query({
        name: 'find-paired-account',
        text: `WITH updated AS (
           UPDATE pairings SET last_used_at = now()
           WHERE token_hash = $1 AND last_used_at < now() - interval '1 minute'
         )
         SELECT pairings.id AS "pairingId", ${ACCOUNT_COLUMNS}
         FROM pairings JOIN credentials ON credentials.id = credential_id
         WHERE token_hash = $1`,
        values: [tokenHash],
      });
      return rows[0];
    },

    async listByUserId(userId) {
      const {rows} = await pool.query(
        `SELECT pairings.id, paired_at AS "pairedAt", last_used_at AS "lastUsedAt"
         FROM pairings JOIN credentials ON credentials.id = credential_id
         WHERE user_id = $1 ORDER BY paired_at DESC`,
        [userId],
      );
      return rows;
    },

    async deleteById(pairingId, userId) {
      await pool.query(
        `DELETE FROM pairings USING credentials
         WHERE pairings.id = $1 AND credentials.id = credential_id AND user_id = $2`,
        [pairingId, userId],
      );
    },
  };
}
