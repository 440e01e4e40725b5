import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { launch } from './launch';

const { phone } = globalThis;
let server: ChildProcess;

beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', 'city-process.mts'], {
    cwd: __dirname,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [url] = await once(server.stdout, 'data');
  process.env.EXPO_PUBLIC_SERVER_URL = String(url).trim();
});

async function stopServer() {
  server.stdin.end();
  if (server.exitCode === null) await once(server, 'exit');
}

afterAll(stopServer);

type App = ReturnType<typeof launch>;

async function signIn({ type, tap }: App, number: string) {
  await type('Phone number', number);
  await tap('button', 'Send code');
  await type('6-digit code', '123456');
  await tap('button', 'Verify');
}

async function listKitchen({ tap, type, see, screen }: App): Promise<string> {
  await see('No kitchens here yet — more areas coming soon');
  await tap('tab', 'List Your Kitchen');
  await type('Kitchen name', 'Annapurna Tiffin');
  await type('Contact phone', '98765 43210');
  await tap('radio', 'Veg');
  await tap('checkbox', 'College Road');
  await type('1 meal a day', '3000');
  await tap('button', 'Paste your menu');
  await type(
    'Menu text',
    'LUNCH\nMon - Poha\nTue - दाल चावल\nWed - Chole\nThu - Kadhi\nFri - Pulao',
  );
  await tap('button', 'Fill the menu');
  await tap('button', 'Submit');
  await see('Save this code. Your listing is under review.');
  return screen.getByTestId('manage-code').props.children;
}

async function approveAsReviewer(app: App) {
  const { tap, see } = app;
  await tap('tab', 'My Plan');
  await tap('button', /Sign in/);
  await signIn(app, '9000000001');
  await tap('tab', /^Review/);
  await tap('button', /^Approve/);
  await see('Nothing to review');
  await tap('tab', 'My Plan');
  await tap('button', 'Account');
  await tap('button', 'Sign out');
}

async function subscribe(app: App) {
  const { tap, type, see } = app;
  await tap('tab', 'Browse');
  await tap('button', /Annapurna Tiffin/);
  await see('दाल चावल');
  jest
    .mocked(jest.requireActual('react-native').Linking.openURL)
    .mockRejectedValueOnce(new Error('No dialer'));
  await tap('button', 'Call');
  await see('Copy number');
  await tap('button', 'Close');

  await tap('button', 'Request subscription');
  await signIn(app, '9123456789');
  await type('Address notes', 'Room 4');
  expect(phone.asked).toBe(false);
  await tap('button', 'Submit');
  await see('Pending');
  expect(phone.asked).toBe(true);
}

async function acceptAsOwner({ tap, type, see }: App, code: string) {
  await tap('tab', 'List Your Kitchen');
  await tap('button', 'I have saved it');
  await type('Phone number', '9876543210');
  await type('Manage code', code);
  await tap('checkbox', /Remember this device/);
  await tap('button', 'Open my kitchen');
  await tap('button', 'Accept');
  await see(/^Accepted/);
}

test('list, approve, subscribe, accept and skip, then reopen without a connection', async () => {
  const app = launch();
  const code = await listKitchen(app);
  await approveAsReviewer(app);
  await subscribe(app);
  await acceptAsOwner(app, code);

  await app.tap('tab', 'My Plan');
  await app.see('Accepted');
  await app.tap('button', 'Skip this meal');
  await app.see('Skipped: Tomorrow · Lunch');
  expect(phone.notifications).toEqual(['Your plan at Annapurna Tiffin: Accepted']);
  await app.quit();

  const { token } = JSON.parse(phone.keychain.get('diner'));
  expect([...phone.disk.values()].join()).not.toContain(token);

  await stopServer();
  phone.connected = false;
  const reopened = launch();
  await reopened.see(/^Offline, last updated 08:\d\d$/);
  expect(
    await reopened.screen.findByRole('tab', { name: 'My Kitchen', selected: true }),
  ).toBeTruthy();
  await reopened.tap('tab', 'My Plan');
  await reopened.see('Accepted');
  await reopened.tap('tab', 'Browse');
  await reopened.tap('button', /Annapurna Tiffin/);
  await reopened.see('दाल चावल');
  await reopened.quit();
});
