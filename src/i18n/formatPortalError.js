import i18n from '.';

/** The portal's own text if it sent any, otherwise the catalogue's text for `code`. */
export function formatPortalError(code, serverMessage) {
  return serverMessage ?? i18n.t([`portalErrors.${code}`, 'portalErrors.rejected']);
}
