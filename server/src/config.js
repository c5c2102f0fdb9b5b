import {z} from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const PORT_ERROR = 'must be an integer from 0 to 65535';

const requiredText = z.string('is not set');

/** Parses to an ASCII URL without a trailing slash. */
const baseUrl = requiredText
  .pipe(z.url({protocol: /^https?$/, error: 'must be a URL that starts with https://'}))
  .transform(text => new URL(text))
  .refine(
    url => url.protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(url.hostname),
    'must use https:// unless its host is a loopback address',
  )
  .refine(
    url => !url.username && !url.password && !url.search && !url.hash,
    'must have no credentials, query or fragment',
  )
  .refine(
    url => /^[\w./-]*$/.test(url.pathname),
    'must have only Latin letters, digits and . _ - / in its path',
  )
  .transform(url => url.origin + url.pathname.replace(/\/+$/, ''));

const databaseSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSchema = databaseSchema.extend({
  PUBLIC_URL: baseUrl,
  ENCRYPTION_KEY: requiredText
    .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits, as from `openssl rand -hex 32`')
    .transform(hex => Buffer.from(hex, 'hex')),
  CONNECTOR: requiredText
    .toLowerCase()
    .pipe(z.enum(['bitrix24', 'ejabberd'], 'must be bitrix24 or ejabberd')),
  PORT: z.coerce.number(PORT_ERROR).pipe(z.int(PORT_ERROR).min(0).max(65535)).default(8480),
  LOG_LEVEL: requiredText
    .toLowerCase()
    .pipe(z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent'))
    .default('info'),
});

const CONNECTOR_SETTINGS = {
  bitrix24: {
    BITRIX24_URL: baseUrl.refine(
      url => !/\/rest(\/|$)/.test(url),
      'must be the address of the portal, without /rest/ or a webhook',
    ),
  },
  ejabberd: {
    EJABBERD_API_URL: baseUrl,
    EJABBERD_DOMAIN: requiredText
      .toLowerCase()
      .regex(/^[^\s@/:]+$/, 'must be the part of a chat address after @'),
    EJABBERD_API_USER: requiredText
      .toLowerCase()
      .regex(/^[^\s@/:]+@[^\s@/:]+$/, 'must be a chat address such as voice@example.ru'),
    EJABBERD_API_PASSWORD: requiredText,
  },
};

// Values stay out of the error message because most settings can hold a secret.
function parseSettings(schema, environment) {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const {data, error} = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const lines = error.issues.map(issue => `  ${issue.path[0]} ${issue.message}`);
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }
  return data;
}

/** Returns the validated settings, or throws one error that names every invalid setting. */
export function parseConfig(environment) {
  const connectorSettings = CONNECTOR_SETTINGS[environment.CONNECTOR?.trim().toLowerCase()];
  return parseSettings(serverSchema.extend({...connectorSettings}), environment);
}

export function parseDatabaseUrl(environment) {
  return parseSettings(databaseSchema, environment).DATABASE_URL;
}
