import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import Joi from 'joi';

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const text = Joi.string().empty('');
const address = (...scheme: string[]) => text.uri({ scheme });
const webAddress = address('http', 'https').replace(/\/+$/, '');
const file = text.custom((path: string, helpers) =>
  existsSync(path)
    ? path
    : helpers.message({ custom: '{#label} names no file' }),
);

/** Every setting, with the line that `--help` prints for it. */
const SETTINGS = {
  PORT: Joi.number().empty('').port().default(8080).note('default 8080'),
  HOST: text.hostname().default('127.0.0.1').note('default 127.0.0.1'),
  DATA_DIR: text
    .default(() => join(homedir(), '.site-records'))
    .note('the database and files; default ~/.site-records'),
  PUBLIC_URL: webAddress.note('the address that people use; PDFs link to it'),
  SMTP_URL: address('smtp', 'smtps').note(
    'sends mail; without it, sign-in codes are printed here',
  ),
  MAIL_FROM: text
    .email({ tlds: false })
    .note("its sender; default no-reply at PUBLIC_URL's host"),
  MAIL_DAILY_LIMIT: Joi.number()
    .empty('')
    .integer()
    .min(0)
    .default(500)
    .note('mails to outsiders, for each company in a day; default 500'),
  OPEN_SIGNUP: Joi.boolean()
    .empty('')
    .truthy('1')
    .falsy('0')
    .default(false)
    .note('1 lets anyone with a mailed code create a company'),
  TLS_CERT: file.note('a PEM certificate chain, to serve HTTPS'),
  TLS_KEY: file.note('its private key'),
  TRUST_PROXY: text
    .custom((list: string, helpers) =>
      list.split(',').some(one => Joi.string().ip().validate(one.trim()).error)
        ? helpers.message({
            custom: '{#label} must list IP addresses or ranges',
          })
        : list,
    )
    .note("your proxy's addresses or ranges, separated by commas"),
  SEAL_PEM: file.note('your own key and certificate chain for sealing PDFs'),
  DATABASE_URL: text
    .pattern(/^postgres(ql)?:\/\//)
    .message('{#label} must start with postgres://')
    .note('PostgreSQL, in place of SQLite'),
  S3_ENDPOINT: webAddress.note(
    'an S3-compatible store, in place of the files folder',
  ),
  S3_BUCKET: text.pattern(/^[a-z0-9.-]+$/).note('its bucket, which must exist'),
  S3_REGION: text.default('us-east-1').note('default us-east-1'),
  S3_ACCESS_KEY_ID: text.note('its access key'),
  S3_SECRET_ACCESS_KEY: text.note('its secret'),
};

type Environment = Record<'HOST' | 'DATA_DIR' | 'S3_REGION', string> &
  Partial<
    Record<
      Exclude<
        keyof typeof SETTINGS,
        'PORT' | 'MAIL_DAILY_LIMIT' | 'OPEN_SIGNUP'
      >,
      string
    >
  > & {
    PORT: number;
    MAIL_DAILY_LIMIT: number;
    OPEN_SIGNUP: boolean;
  };

const environment = Joi.object<Environment>(SETTINGS)
  .and('TLS_CERT', 'TLS_KEY')
  .and('S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY')
  .messages({ 'object.and': '{#present} needs {#missing} too' })
  .prefs({ errors: { wrap: { label: false, array: false } } })
  .unknown();

export const settingsHelp = (): string =>
  [
    '\nSettings, from the environment:',
    ...Object.entries(SETTINGS).map(
      ([name, schema]) =>
        `  ${name.padEnd(22)}${schema.describe().notes?.join(' ')}`,
    ),
  ].join('\n');

function s3Of(env: Environment): S3Settings | undefined {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket = '',
    S3_REGION: region,
  } = env;
  const {
    S3_ACCESS_KEY_ID: accessKeyId = '',
    S3_SECRET_ACCESS_KEY: secretAccessKey = '',
  } = env;
  return endpoint
    ? { endpoint, bucket, region, accessKeyId, secretAccessKey }
    : undefined;
}

/** Throws an error that names the setting which is wrong. */
export function readSettings(variables: NodeJS.ProcessEnv) {
  const result = environment.validate({ ...variables });
  if (result.error) {
    throw new Error(`The setting ${result.error.message}.`);
  }
  const env = result.value;
  const { TLS_CERT: cert, TLS_KEY: key } = env;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    /** Without a trailing slash. */
    publicUrl: env.PUBLIC_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    mailDailyLimit: env.MAIL_DAILY_LIMIT,
    openSignup: env.OPEN_SIGNUP,
    /** Paths of PEM files. */
    tls: cert && key ? { cert, key } : undefined,
    sealPem: env.SEAL_PEM,
    trustProxy: env.TRUST_PROXY,
    databaseUrl: env.DATABASE_URL,
    s3: s3Of(env),
  };
}

export type Settings = ReturnType<typeof readSettings>;

/** Runs a step of starting up, and blames any failure on the settings that it used. */
export async function usingSetting<T>(
  names: string,
  step: () => Promise<T> | T,
): Promise<T> {
  try {
    return await step();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Check ${names}: ${message || code}`, { cause: error });
  }
}
