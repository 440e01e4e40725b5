// A throwaway PostgreSQL cluster on loopback. CommonJS, so that jest's own config can load it.
const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const { delimiter, join } = require('node:path');

const debian = '/usr/lib/postgresql';
const binaries = [
  ...(existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : []),
  ...process.env.PATH.split(delimiter),
].find((folder) => existsSync(join(folder, 'initdb')));

/** In CI, a missing PostgreSQL is a failure. */
function hasPostgres() {
  if (!binaries && process.env.CI) throw new Error('PostgreSQL is not installed.');
  return Boolean(binaries);
}

const freePort = () =>
  new Promise((resolve) => {
    const server = createServer().listen(0, '127.0.0.1', () => {
      const { port } = server.address();
      server.close(() => resolve(port));
    });
  });

async function startCluster(options = '') {
  const folder = mkdtempSync(join(tmpdir(), 'tiffin-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : {};
  if (nobody.uid) chownSync(folder, nobody.uid, nobody.gid);
  const run = (name, ...args) =>
    execFileSync(join(binaries, name), ['-D', join(folder, 'data'), ...args], {
      ...nobody,
      cwd: folder,
      stdio: 'ignore',
    });
  const port = await freePort();
  const start = () =>
    run(
      'pg_ctl',
      '-w',
      '-l',
      'log',
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${folder} ${options}`,
      'start',
    );
  const crash = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  run('initdb', '-U', 'tiffin', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  const remove = () => {
    crash();
    rmSync(folder, { recursive: true });
  };
  return { url: `postgres://tiffin@127.0.0.1:${port}`, start, crash, remove };
}

async function createDatabase(clusterUrl) {
  const name = `t${randomUUID().replaceAll('-', '')}`;
  const client = new (require('pg').Client)(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return `${clusterUrl}/${name}`;
}

module.exports = { hasPostgres, freePort, startCluster, createDatabase };
