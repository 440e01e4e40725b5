import { setTimeout as pause } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Runs a job now and after each pause, until `signal`. A failure is logged once, not each time. */
export async function repeat(
  name: string,
  pauseMs: number,
  { log, signal }: { log: Logger; signal: AbortSignal },
  job: () => Promise<unknown>,
): Promise<void> {
  let failing = false;
  while (!signal.aborted) {
    try {
      await job();
      failing = false;
    } catch (err) {
      if (!failing) log.error({ err }, `${name} failed`);
      failing = true;
    }
    await pause(pauseMs, undefined, { signal }).catch(() => undefined);
  }
}
