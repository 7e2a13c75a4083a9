const getPort = (variableName, defaultPort) =>
  Number(process.env[variableName] ?? defaultPort);

const API_PORT = getPort('API_PORT', 8000);
const PREVIEW_PORT = getPort('PREVIEW_PORT', 8082);

module.exports = {
  API_PORT,
  PREVIEW_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  PREVIEW_URL: `http://localhost:${PREVIEW_PORT}`,
  BUNDLE_PATH: '/dev/index.bundle?platform=web&dev=true',
};
