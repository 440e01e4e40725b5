import { dateAt } from '@tiffin/core';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { areaNames, cityOn, reviewerPhone } from './city';
import { httpClient } from './http';
import { eventually } from './provider';

/** The built command, as an operator runs it. Tests run from the repository's root. */
export function tiffinCommand(
  env: Record<string, string | undefined>,
  program = [process.execPath, resolve('dist/tiffin.js')],
) {
  function start(args: string[], more = {}) {
    const child = spawn(program[0], [...program.slice(1), ...args], {
      env: { PATH: process.env.PATH, PORT: '0', ...env, ...more },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (data) => (output = (output + data).slice(-200_000)));
    return { child, output: () => output, exit: once(child, 'close').then(([code]) => code) };
  }

  async function run(...args: string[]) {
    const { exit, output } = start(args);
    return { code: await exit, output: output() };
  }

  async function serve(args = ['serve'], more = {}) {
    const { child, output, exit } = start(args, more);
    const url = await eventually(() => {
      if (child.exitCode !== null) throw new Error(`tiffin ${args} stopped: ${output()}`);
      return /(http:\/\/127\.0\.0\.1:\d+)["\n]/.exec(output())?.[1];
    });
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exit);
    return { url, pid: child.pid, output, stop, ...httpClient(url) };
  }

  /** An operator's first steps. */
  async function setUp() {
    for (const args of [
      ['reviewer', 'add', reviewerPhone],
      ...areaNames.map((name) => ['area', 'add', name]),
    ]) {
      const { code, output } = await run(...args);
      if (code !== 0) throw new Error(output);
    }
  }

  return { run, serve, setUp };
}

/** A city on a server in production, whose codes are read as they reach the provider. */
export function cityServedBy(server, provider) {
  const used = new Set();
  async function lastCode(phone: string) {
    const { id, vars } = await eventually(() =>
      provider.messages().findLast((sms) => sms.to === phone && sms.vars.code && !used.has(sms.id)),
    );
    used.add(id);
    return vars.code;
  }
  return cityOn({ ...server, clock: { today: () => dateAt(Date.now()) }, lastCode });
}
