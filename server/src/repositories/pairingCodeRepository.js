import {ACCOUNT_COLUMNS} from './credentialRepository.js';

const STATUS_COLUMN = `
  CASE WHEN is_redeemed THEN 'redeemed' WHEN expires_at <= now() THEN 'expired' ELSE 'active' END
  AS status`;

export function createPairingCodeRepository(pool) {
  return {
    /** Expires the earlier codes of the session and returns the id of the new code. */
    async replaceCode({codeHash, credentialId, lifetimeSeconds}) {
      const {rows} = await pool.query(
        `WITH expired AS (
           UPDATE pairing_codes SET expires_at = now()
           WHERE credential_id = $2 AND expires_at > now()
         )
         INSERT INTO pairing_codes (code_hash, credential_id, expires_at)
         VALUES ($1, $2, now() + make_interval(secs => $3)) RETURNING id`,
        [codeHash, credentialId, lifetimeSeconds],
      );
      return rows[0].id;
    },

    async findByHash(codeHash) {
      const {rows} = await pool.query(
        `SELECT ${STATUS_COLUMN}, ${ACCOUNT_COLUMNS}
         FROM pairing_codes JOIN credentials ON credentials.id = credential_id
         WHERE code_hash = $1`,
        [codeHash],
      );
      return rows.map(({status, ...account}) => ({status, account}))[0];
    },

    async findStatus(codeId, credentialId) {
      const {rows} = await pool.query(
        `SELECT ${STATUS_COLUMN} FROM pairing_codes WHERE id = $1 AND credential_id = $2`,
        [codeId, credentialId],
      );
      return rows[0]?.status;
    },

    /** Creates the pairing. Returns false if a concurrent request redeemed the code first. */
    async redeemCode(codeHash, tokenHash) {
      const {rowCount} = await pool.query(
        `WITH redeemed AS (
           UPDATE pairing_codes SET is_redeemed = true
           WHERE code_hash = $1 AND NOT is_redeemed RETURNING credential_id
         )
         INSERT INTO pairings (token_hash, credential_id) SELECT $2, credential_id FROM redeemed`,
        [codeHash, tokenHash],
      );
      return rowCount === 1;
    },
  };
}
