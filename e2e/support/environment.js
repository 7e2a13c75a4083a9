// The tests have their own ports, database, Redis keys and files, so they run beside `npm run dev`.
const os = require('node:os');
const path = require('node:path');

const basePort = Number(process.env.E2E_BASE_PORT ?? 18100);
const stackName = `raftan_e2e_${basePort}`;

module.exports = {
  API_URL: `http://localhost:${basePort}`,
  PREVIEW_URL: `http://localhost:${basePort + 1}`,
  STACK_ENVIRONMENT: {
    API_PORT: String(basePort),
    PREVIEW_PORT: String(basePort + 1),
    SMTP_PORT: String(basePort + 2),
    DEV_DATABASE_NAME: stackName,
    DEV_DATA_DIRECTORY: path.join(os.tmpdir(), stackName),
    REDIS_KEY_PREFIX: stackName,
  },
};
