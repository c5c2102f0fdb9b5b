const UNIQUE_VIOLATION = '23505';

// Ages come from the database clock, so instances with different clocks agree.
const DELIVERY_COLUMNS = `
  user_id AS "userId",
  local_id AS "localId",
  message_id AS "messageId",
  recipient_id AS "recipientId",
  status,
  attempt_count AS "attemptCount",
  attempted_at AS "attemptedAt",
  extract(epoch FROM now() - attempted_at)::float * 1000 AS "attemptAgeMs",
  chat_cursor AS "chatCursor",
  failure_reason AS "failureReason"`;

export function createDeliveryRepository(pool) {
  return {
    async findDelivery({userId, localId}) {
      const {rows} = await pool.query({
        name: 'find-delivery',
        text: `SELECT ${DELIVERY_COLUMNS} FROM deliveries WHERE user_id = $1 AND local_id = $2`,
        values: [userId, localId],
      });
      return rows[0];
    },

    /**
     * Compare-and-swap on `attempt_count`: of all requests that saw `previousAttemptCount`, one
     * receives the row and the others receive undefined.
     */
    async claimAttempt({userId, localId, recipientId}, {chatCursor, previousAttemptCount}) {
      const {rows} = await pool.query({
        name: 'claim-attempt',
        text: `INSERT INTO deliveries (user_id, local_id, recipient_id, chat_cursor, status)
         VALUES ($1, $2, $3, $4, 'sending')
         ON CONFLICT (user_id, local_id) DO UPDATE
         SET status = 'sending', attempt_count = $5 + 1, attempted_at = now(), chat_cursor = $4,
             failure_reason = NULL
         WHERE deliveries.attempt_count = $5 AND deliveries.status <> 'sent'
         RETURNING ${DELIVERY_COLUMNS}`,
        values: [userId, localId, recipientId, chatCursor, previousAttemptCount],
      });
      return rows[0];
    },

    async saveOutcome({userId, localId, attemptCount}, {status, portalMessageId, failureReason}) {
      await pool.query({
        name: 'save-outcome',
        text: `UPDATE deliveries SET status = $4, portal_message_id = $5, failure_reason = $6
         WHERE user_id = $1 AND local_id = $2 AND attempt_count = $3 AND status = 'sending'`,
        values: [userId, localId, attemptCount, status, portalMessageId, failureReason],
      });
    },

    /** Lists the messages of this chat that belong to other deliveries. */
    async listAssignedMessageIds({userId, localId, recipientId}) {
      const {rows} = await pool.query(
        `SELECT portal_message_id AS id FROM deliveries
         WHERE user_id = $1 AND local_id <> $2 AND recipient_id = $3
           AND portal_message_id IS NOT NULL`,
        [userId, localId, recipientId],
      );
      return rows.map(row => row.id);
    },

    /**
     * Marks the delivery sent as `portalMessageId`. Returns false if that message belongs to
     * another delivery, or may belong to an attempt in this chat that is still running.
     */
    async assignMessage({userId, localId, recipientId}, {portalMessageId, attemptTimeoutMs}) {
      try {
        const {rowCount} = await pool.query(
          `UPDATE deliveries SET status = 'sent', portal_message_id = coalesce(portal_message_id, $4)
           WHERE user_id = $1 AND local_id = $2 AND NOT EXISTS (
             SELECT FROM deliveries
             WHERE user_id = $1 AND local_id <> $2 AND recipient_id = $3 AND status = 'sending'
               AND attempted_at > now() - $5 * interval '1 millisecond'
           )`,
          [userId, localId, recipientId, portalMessageId, attemptTimeoutMs],
        );
        return rowCount === 1;
      } catch (error) {
        if (error.code === UNIQUE_VIOLATION) {
          return false;
        }
        throw error;
      }
    },
  };
}
