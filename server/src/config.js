import path from 'node:path';

import { cleanEnv, EnvError, host, makeValidator, port, str } from 'envalid';

function createUrlValidator(...protocols) {
  return makeValidator((value) => {
    // The message omits `value`, which can contain a password.
    if (!protocols.includes(URL.parse(value)?.protocol)) {
      throw new EnvError(`expected a URL with the protocol ${protocols.join(' or ')}`);
    }
    return value;
  });
}

function createPatternValidator(pattern, expectedFormat, convert = String) {
  return makeValidator((value) => {
    if (!pattern.test(value)) throw new EnvError(`expected ${expectedFormat}, received "${value}"`);
    return convert(value);
  });
}

const httpUrl = createUrlValidator('http:', 'https:');
const positiveInteger = createPatternValidator(/^[1-9]\d*$/, 'a positive integer', Number);
const proxyCount = createPatternValidator(/^\d$/, 'the number of reverse proxies', Number);
const timeOfDay = createPatternValidator(/^([01]\d|2[0-3]):[0-5]\d$/, 'a time as HH:mm');
const mailbox = createPatternValidator(/\S@\S/, 'an email address');
const directoryPath = createPatternValidator(/\S/, 'a directory path', path.resolve);

const urlList = makeValidator((value) => {
  const urls = value.split(/[\s,]+/).filter(Boolean);
  const invalidUrl = urls.find((url) => !URL.canParse(url));
  if (invalidUrl) throw new EnvError(`expected comma-separated URLs, received "${invalidUrl}"`);
  return urls;
});

const STORAGE_VARIABLES = {
  DATABASE_URL: createUrlValidator('postgres:', 'postgresql:')({ desc: 'PostgreSQL connection URL' }),
  DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
  DOCUMENT_DIRECTORY: directoryPath({ desc: 'directory that stores factsheets and news images' }),
};

const SERVER_VARIABLES = {
  ...STORAGE_VARIABLES,
  PUBLIC_URL: httpUrl({ desc: 'URL at which phones reach this API' }),
  SMS_GATEWAY_URL: httpUrl({ desc: 'URL of the SMS gateway' }),
  SMS_GATEWAY_TOKEN: str({ default: undefined }),
  SMTP_URL: createUrlValidator('smtp:', 'smtps:')({ desc: 'URL of the SMTP server' }),
  EMAIL_FROM: mailbox({ desc: 'sender address of emails' }),
  // The default is below the app's 10 s request timeout, so that the app receives the 503.
  DATABASE_TIMEOUT_MS: positiveInteger({ default: 8000 }),
  PORT: port({ default: 3000 }),
  HOST: host({ default: '127.0.0.1' }),
  AUTH_REDIRECT_URIS: urlList({ default: ['hk.banyan.mpf://auth'] }),
  CORS_ORIGINS: urlList({ default: [] }),
  TRUST_PROXY: proxyCount({ default: 0 }),
  DEALING_CUTOFF: timeOfDay({ default: '16:00' }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
};

function mapStorageVariables(variables) {
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    documentDirectory: variables.DOCUMENT_DIRECTORY,
  };
}

/** Validates the back office's variables. Exits with the name of each missing or invalid one. */
export function loadBackofficeConfig(environment) {
  return mapStorageVariables(cleanEnv(environment, STORAGE_VARIABLES));
}

/** Validates the API's variables. Exits with the name of each missing or invalid one. */
export function loadServerConfig(environment) {
  const variables = cleanEnv(environment, SERVER_VARIABLES);
  return {
    ...mapStorageVariables(variables),
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smsGatewayUrl: variables.SMS_GATEWAY_URL,
    smsGatewayToken: variables.SMS_GATEWAY_TOKEN,
    smtpUrl: variables.SMTP_URL,
    emailFrom: variables.EMAIL_FROM,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    port: variables.PORT,
    host: variables.HOST,
    authRedirectUris: variables.AUTH_REDIRECT_URIS,
    corsOrigins: variables.CORS_ORIGINS.map((url) => new URL(url).origin),
    trustProxy: variables.TRUST_PROXY,
    dealingCutoff: variables.DEALING_CUTOFF,
    logLevel: variables.LOG_LEVEL,
  };
}
