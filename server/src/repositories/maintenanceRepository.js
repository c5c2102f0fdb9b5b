export function createMaintenanceRepository(pool) {
  return {
    async checkConnection() {
      await pool.query('SELECT 1');
    },

    // A code stays for an hour after it expires, so that a late scan is reported as expired
    // rather than invalid. Deleting a session deletes its codes.
    async deleteExpiredRows() {
      await pool.query(`
        DELETE FROM pairing_codes WHERE expires_at < now() - interval '1 hour';
        DELETE FROM sessions WHERE expires_at < now() - interval '1 hour';
        DELETE FROM credentials
        WHERE NOT EXISTS (SELECT FROM sessions WHERE credential_id = credentials.id)
          AND NOT EXISTS (SELECT FROM pairings WHERE credential_id = credentials.id);
        DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000;
      `);
    },
  };
}
