/** «portal.example.ru» for `https://portal.example.ru/voice`. */
export function formatPortalAddress(portalUrl) {
  return new URL(portalUrl).host;
}
