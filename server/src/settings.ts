import { resolve } from 'node:path';
import type { Mode } from './db/tables';

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  dataDir: string;
  webDir: string | undefined;
  trustProxy: string[];
  sisterApps: string[];
  contact: string | null;
  codesPerDay: number;
  noticesPerDay: number;
  writesPerMinute: number;
}

export function readSettings(mode: Mode, env: NodeJS.ProcessEnv): Settings {
  const list = (text?: string): string[] => text?.split(',') ?? [];
  return {
    mode,
    host: env.HOST ?? '127.0.0.1',
    port: Number(env.PORT ?? 3000),
    dataDir: resolve(env.TIFFIN_DATA_DIR ?? `data/${mode}`),
    webDir: env.TIFFIN_WEB_DIR && resolve(env.TIFFIN_WEB_DIR),
    trustProxy: list(env.TIFFIN_TRUST_PROXY),
    sisterApps: list(env.TIFFIN_SISTER_APPS),
    contact: env.TIFFIN_CONTACT ?? null,
    codesPerDay: Number(env.TIFFIN_CODES_PER_DAY ?? 1000),
    noticesPerDay: Number(env.TIFFIN_NOTICES_PER_DAY ?? 2000),
    writesPerMinute: Number(env.TIFFIN_WRITES_PER_MINUTE ?? 1200),
  };
}
