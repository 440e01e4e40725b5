import { pino, type Logger } from 'pino';

// Drivers and providers quote what they were given, so anything like a code or a phone is masked.
export const masked = (text: string): string =>
  text.replace(/\d{6,}/g, (digits) => '#'.repeat(digits.length));

/** JSON lines on standard output. An error keeps its kind and stack, and none of its other fields. */
export const createLog = (level: string): Logger =>
  pino({
    level,
    serializers: {
      err: (error: NodeJS.ErrnoException) => ({
        code: error.code,
        stack: masked(error.stack ?? String(error)),
      }),
    },
  });
