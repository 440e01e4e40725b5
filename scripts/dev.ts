// The demo server and the web app, each reloading as its sources change.
import { spawn } from 'node:child_process';

const env = {
  ...process.env,
  PORT: '3000',
  TIFFIN_WEB_DIR: 'app/public',
  TIFFIN_ALLOWED_ORIGINS: 'http://localhost:8081',
  EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:3000',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const start = (command: string, cwd = '.') =>
  spawn(command, { shell: true, stdio: 'inherit', cwd, env });
const children = [
  start('tsx watch --clear-screen=false server/src/cli/main.ts demo'),
  start('expo start --web --port 8081', 'app'),
];
for (const child of children) child.on('exit', () => children.forEach((other) => other.kill()));
