// Starts the development stack. With --e2e it starts from new data, and omits the phone's Metro
// and Celery beat, so that jobs run only when a test asks.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { concurrently } = require('concurrently');
const {
  API_PORT,
  API_URL,
  BUNDLE_PATH,
  PREVIEW_PORT,
  PREVIEW_URL,
} = require('./addresses');

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PYTHON = '.venv/bin/python';
const CELERY = `${PYTHON} -m celery --quiet --app dev.wsgi.celery`;
const POLL_INTERVAL_MS = 500;
// Longer than Node's idle timeout, so that no request is sent on a connection as it closes.
const KEEP_ALIVE_SECONDS = 75;

const isEndToEnd = process.argv.includes('--e2e');

const prepareDatabase = () => {
  if (!fs.existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
    console.error('server/.venv is missing. Run: poetry -C server install');
    process.exit(1);
  }
  const options = isEndToEnd ? ['--reset'] : [];
  const { status } = spawnSync(PYTHON, ['-m', 'dev.prepare', ...options], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
};

const listProcesses = () => {
  const createServerProcess = (name, command) => ({
    name,
    command,
    cwd: SERVER_DIRECTORY,
  });
  const reloadOption = isEndToEnd ? '' : '--reload';
  const scheduleFile = path.join(os.tmpdir(), `raftan-beat-${API_PORT}`);
  const processes = [
    createServerProcess(
      'api',
      `${PYTHON} -m gunicorn -k gevent --bind 127.0.0.1:${API_PORT} --keep-alive ${KEEP_ALIVE_SECONDS} --graceful-timeout 1 --log-level warning ${reloadOption} dev.wsgi:app`,
    ),
    createServerProcess(
      'worker',
      `${CELERY} worker --pool threads --concurrency 2 --without-mingle --without-gossip`,
    ),
    createServerProcess('mail', `${PYTHON} -m dev.mail_sink`),
    {
      name: 'preview',
      command: `metro serve --config dev/metro.config.js --port ${PREVIEW_PORT}`,
    },
  ];
  const interactiveProcesses = [
    createServerProcess('beat', `${CELERY} beat --schedule ${scheduleFile}`),
    { name: 'metro', command: 'react-native start --no-interactive' },
  ];
  return isEndToEnd ? processes : [...processes, ...interactiveProcesses];
};

const waitUntilReachable = async url => {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
};

const printAddressesWhenReady = async () => {
  await Promise.all(
    [`${API_URL}/health`, PREVIEW_URL + BUNDLE_PATH].map(waitUntilReachable),
  );
  console.log(`
Raftan is ready. Ctrl-C stops everything.
  Preview      ${PREVIEW_URL}
  Mail inbox   ${API_URL}/dev/mail
  API          ${API_URL}
  Test logins  dev/README.md
`);
};

prepareDatabase();
concurrently(listProcesses(), {
  killOthersOn: ['failure', 'success'],
}).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddressesWhenReady();
