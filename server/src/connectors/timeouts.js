export const READ_TIMEOUT_MS = 6000;
export const DIRECTORY_TIMEOUT_MS = 60_000;
// Longer than the API's response timeout: a late confirmation still decides the delivery.
export const SEND_TIMEOUT_MS = 20_000;
