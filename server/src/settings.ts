import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import Joi from 'joi';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Without a trailing slash. */
  publicUrl?: string;
  smtpUrl?: string;
  openSignup: boolean;
}

interface Environment {
  PORT: number;
  HOST: string;
  DATA_DIR: string;
  PUBLIC_URL?: string;
  SMTP_URL?: string;
  OPEN_SIGNUP: boolean;
}

const text = Joi.string().empty('');

const environment = Joi.object<Environment>({
  PORT: Joi.number().empty('').port().default(8080),
  HOST: text.hostname().default('127.0.0.1'),
  DATA_DIR: text.default(() => join(homedir(), '.site-records')),
  PUBLIC_URL: text.uri({ scheme: ['http', 'https'] }).replace(/\/+$/, ''),
  SMTP_URL: text.uri({ scheme: ['smtp', 'smtps'] }),
  OPEN_SIGNUP: Joi.boolean().empty('').truthy('1').falsy('0').default(false),
}).unknown();

/** Throws an error that names the setting which is wrong. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const { value, error } = environment.validate({ ...env });
  if (error) {
    throw new Error(`The setting ${error.message}.`);
  }
  return {
    port: value.PORT,
    host: value.HOST,
    dataDir: resolve(value.DATA_DIR),
    publicUrl: value.PUBLIC_URL,
    smtpUrl: value.SMTP_URL,
    openSignup: value.OPEN_SIGNUP,
  };
}
