import {ACCOUNT_COLUMNS} from './credentialRepository.js';

export function createSessionRepository(pool) {
  return {
    async insertWithCredential({tokenHash, userId, userName, encryptedSecret, lifetimeSeconds}) {
      await pool.query(
        `WITH credential AS (
           INSERT INTO credentials (user_id, user_name, encrypted_secret)
           VALUES ($2, $3, $4) RETURNING id
         )
         INSERT INTO sessions (token_hash, credential_id, expires_at)
         SELECT $1, id, now() + make_interval(secs => $5) FROM credential`,
        [tokenHash, userId, userName, encryptedSecret, lifetimeSeconds],
      );
    },

    async findAccount(tokenHash) {
      const {rows} = await pool.query(
        `SELECT ${ACCOUNT_COLUMNS}
         FROM sessions JOIN credentials ON credentials.id = credential_id
         WHERE token_hash = $1 AND expires_at > now()`,
        [tokenHash],
      );
      return rows[0];
    },

    async deleteByTokenHash(tokenHash) {
      await pool.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },
  };
}
