/** The columns of an account: the employee behind a session, a pairing code or a pairing. */
export const ACCOUNT_COLUMNS = `
  credentials.id AS "credentialId",
  credentials.user_id AS "userId",
  credentials.user_name AS "userName",
  credentials.encrypted_secret AS "encryptedSecret",
  extract(epoch FROM now() - credentials.verified_at)::float AS "secondsSinceVerification"`;

export function createCredentialRepository(pool) {
  return {
    async findLatestAccount() {
      const {rows} = await pool.query(
        `SELECT ${ACCOUNT_COLUMNS} FROM credentials ORDER BY verified_at DESC LIMIT 1`,
      );
      return rows[0];
    },

    async markVerified(credentialId, userName) {
      await pool.query('UPDATE credentials SET verified_at = now(), user_name = $2 WHERE id = $1', [
        credentialId,
        userName,
      ]);
    },

    async deleteById(credentialId) {
      await pool.query('DELETE FROM credentials WHERE id = $1', [credentialId]);
    },

    async deleteByUserId(userId) {
      const {rows} = await pool.query(
        `WITH deleted AS (DELETE FROM credentials WHERE user_id = $1 RETURNING id, user_name)
         SELECT max(user_name) AS "userName", count(pairings.id)::int AS "pairingCount"
         FROM deleted LEFT JOIN pairings ON pairings.credential_id = deleted.id`,
        [userId],
      );
      return rows[0];
    },
  };
}
