export const MESSAGE_STATUS = {
  countdown: 'countdown',
  sending: 'sending',
  sent: 'sent',
  failed: 'failed',
  cancelled: 'cancelled',
};
