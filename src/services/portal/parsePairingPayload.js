import {z} from 'zod';
import {parseJson} from '../../utils/parseJson';
import {PORTAL_ERROR} from './PortalError';

const PAYLOAD_VERSION = 1;
const MAX_PAYLOAD_LENGTH = 1024;
// Printable ASCII only: a host in other scripts can imitate the company's own.
const ASCII_URL_PATTERN = /^https?:\/\/[!-~]+$/i;
// These start credentials, a query or a fragment, and URL parsers disagree on the backslash.
const FORBIDDEN_URL_CHARACTER_PATTERN = /[@?#\\]/;

const headerSchema = z.object({type: z.literal('vestochka-pairing'), version: z.int().positive()});
const payloadSchema = headerSchema.extend({
  portalUrl: z
    .string()
    .trim()
    .regex(ASCII_URL_PATTERN)
    .refine(text => !FORBIDDEN_URL_CHARACTER_PATTERN.test(text) && URL.canParse(text)),
  code: z.string().trim().min(1),
});

/**
 * Validates the text of a QR code. Returns `{portalUrl, code}`, where `portalUrl` is normalised
 * and has no trailing slash, or `{errorCode}`.
 */
export function parsePairingPayload(qrText, allowedHttpOrigins) {
  const json = qrText.length <= MAX_PAYLOAD_LENGTH ? parseJson(qrText.trim()) : undefined;
  if (headerSchema.safeParse(json).data?.version > PAYLOAD_VERSION) {
    return {errorCode: PORTAL_ERROR.unsupportedVersion};
  }

  const payload = payloadSchema.safeParse(json).data;
  if (!payload) {
    return {errorCode: PORTAL_ERROR.invalidCode};
  }

  const {protocol, origin, pathname} = new URL(payload.portalUrl);
  if (protocol !== 'https:' && !allowedHttpOrigins.includes(origin)) {
    return {errorCode: PORTAL_ERROR.invalidCode};
  }
  return {portalUrl: origin + pathname.replace(/\/+$/, ''), code: payload.code};
}
