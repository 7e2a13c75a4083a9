// Writes server/openapi.json and src/api/schema.d.ts. With --check, fails if either is stale.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');

const SPECIFICATION_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.d.ts';

const isCheck = process.argv.includes('--check');

const updateFile = (filePath, content) => {
  if (!isCheck) {
    fs.writeFileSync(filePath, content);
  } else if (!content.equals(fs.readFileSync(filePath))) {
    console.error(`${filePath} is stale. Run: npm run generate:api`);
    process.exit(1);
  }
};

updateFile(
  SPECIFICATION_PATH,
  execFileSync('.venv/bin/python', ['-m', 'raftan.openapi'], { cwd: 'server' }),
);
updateFile(
  TYPES_PATH,
  execFileSync('node_modules/.bin/openapi-typescript', [SPECIFICATION_PATH]),
);
