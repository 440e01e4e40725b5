import { resolve } from 'node:path';
import * as v from 'valibot';
import type { Mode } from './db/tables';
import { OperatorError } from './operator-error';

export type Env = Record<string, string | undefined>;

/** Each message says what is expected. A blank setting counts as absent, and no value is echoed. */
export function parseEnv<Entries extends v.ObjectEntries>(
  entries: Entries,
  env: Env,
): v.InferOutput<v.ObjectSchema<Entries, undefined>> {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const parsed = v.safeParse(v.object(entries, 'set'), Object.fromEntries(given), {
    abortPipeEarly: true,
  });
  if (parsed.success) return parsed.output;
  throw new OperatorError(
    parsed.issues
      .map((issue) => `${String(issue.path?.[0].key)} must be ${issue.message}.`)
      .join('\n'),
  );
}

const wholeNumber = (fallback: number, min: number, max: number) => {
  const expected = `a whole number from ${min} to ${max}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.digits(expected),
      v.transform(Number),
      v.minValue(min, expected),
      v.maxValue(max, expected),
    ),
    String(fallback),
  );
};

export const listOf = (
  item: v.GenericSchema<string>,
): v.GenericSchema<string | undefined, string[]> =>
  v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
      v.array(item),
    ),
    '',
  );

export const matching = (pattern: RegExp, expected: string): v.GenericSchema<string> =>
  v.pipe(v.string(), v.regex(pattern, expected));

export const webAddress = v.pipe(
  v.string(),
  v.check(
    (text) => /^https?:\/\//.test(text) && URL.canParse(text),
    'an address that starts with https:// or http://',
  ),
);
const origin = v.pipe(
  webAddress,
  v.transform((address) => new URL(address).origin),
);

const proxy = v.pipe(
  v.string(),
  v.check(
    (text) => v.is(v.pipe(v.string(), v.ip()), text.replace(/\/\d{1,3}$/, '')),
    'comma-separated IP addresses or CIDR ranges',
  ),
);

const entries = {
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: wholeNumber(3000, 0, 65_535),
  DATABASE_URL: v.optional(
    matching(/^postgres(ql)?:\/\//, 'an address that starts with postgres://'),
  ),
  TIFFIN_DATA_DIR: v.optional(v.string()),
  TIFFIN_WEB_DIR: v.optional(v.string()),
  TIFFIN_KEYS: v.optional(v.string()),
  TIFFIN_PUBLIC_URL: v.optional(origin),
  TIFFIN_ALLOWED_ORIGINS: listOf(origin),
  TIFFIN_TRUST_PROXY: listOf(proxy),
  TIFFIN_SISTER_APPS: listOf(
    matching(
      /^(?!home-tiffin$)[\w.-]{1,64}$/,
      'comma-separated ids of letters, digits, dots and dashes, other than home-tiffin',
    ),
  ),
  TIFFIN_CONTACT: v.optional(v.string()),
  TIFFIN_CODES_PER_DAY: wholeNumber(1000, 1, 1_000_000),
  TIFFIN_NOTICES_PER_DAY: wholeNumber(2000, 1, 1_000_000),
  TIFFIN_WRITES_PER_MINUTE: wholeNumber(1200, 1, 100_000_000),
  TIFFIN_BACKUPS_KEPT: wholeNumber(14, 1, 10_000),
  TIFFIN_LOG_LEVEL: v.optional(
    v.picklist(['info', 'warn', 'error'], 'info, warn or error'),
    'info',
  ),
};

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  databaseUrl: string | undefined;
  dataDir: string;
  webDir: string | undefined;
  keys: string | undefined;
  publicUrl: string | undefined;
  allowedOrigins: string[];
  trustProxy: string[];
  sisterApps: string[];
  contact: string | null;
  codesPerDay: number;
  noticesPerDay: number;
  writesPerMinute: number;
  backupsKept: number;
  logLevel: string;
}

/** docs/settings.md lists these. `folder` names the default data folder. */
export function readSettings(mode: Mode, env: Env, folder: string = mode): Settings {
  const given = parseEnv(entries, env);
  return {
    mode,
    host: given.HOST,
    port: given.PORT,
    databaseUrl: given.DATABASE_URL,
    dataDir: resolve(given.TIFFIN_DATA_DIR ?? `data/${folder}`),
    webDir: given.TIFFIN_WEB_DIR && resolve(given.TIFFIN_WEB_DIR),
    keys: given.TIFFIN_KEYS,
    publicUrl: given.TIFFIN_PUBLIC_URL,
    allowedOrigins: given.TIFFIN_ALLOWED_ORIGINS,
    trustProxy: given.TIFFIN_TRUST_PROXY,
    sisterApps: given.TIFFIN_SISTER_APPS,
    contact: given.TIFFIN_CONTACT ?? null,
    codesPerDay: given.TIFFIN_CODES_PER_DAY,
    noticesPerDay: given.TIFFIN_NOTICES_PER_DAY,
    writesPerMinute: given.TIFFIN_WRITES_PER_MINUTE,
    backupsKept: given.TIFFIN_BACKUPS_KEPT,
    logLevel: given.TIFFIN_LOG_LEVEL,
  };
}
