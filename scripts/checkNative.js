// Checks what can be checked without a native toolchain: release bundles, Hermes compilation,
// autolinking and codegen.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { dependencies } = require('../package.json');
const nativeConfig = require('../react-native.config');

const PLATFORMS = ['android', 'ios'];
const HERMES_DIRECTORY = { linux: 'linux64-bin', darwin: 'osx-bin' }[
  process.platform
];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
const FORBIDDEN_SOURCE =
  /^(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom)\/|\.test\.js$/;

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'raftan-native-'),
);

const runCommand = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
const runReactNative = (...args) =>
  runCommand('node_modules/.bin/react-native', ...args);

const checkBundle = platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${sourceMapPath}`,
  );

  const sources = JSON.parse(fs.readFileSync(sourceMapPath)).sources.map(
    source => path.relative('.', source),
  );
  assert(
    sources.includes('App.js'),
    `the ${platform} source map does not list App.js`,
  );
  assert.deepEqual(
    sources.filter(source => FORBIDDEN_SOURCE.test(source)),
    [],
    `the ${platform} bundle contains development code`,
  );

  runCommand(
    HERMES_COMPILER,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  );
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
};

const checkAutolinking = () => {
  const linkedPackages = JSON.parse(runReactNative('config')).dependencies;
  const nativePackageNames = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' && fs.existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      const isExcluded =
        nativeConfig.dependencies[name]?.platforms[platform] === null;
      assert.equal(
        Boolean(linkedPackages[name]?.platforms[platform]),
        !isExcluded,
        `${name} must ${isExcluded ? 'not ' : ''}be linked on ${platform}`,
      );
    }
  }
  console.log(`autolinking: ${nativePackageNames.length} native packages`);
};

const checkCodegen = () => {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNative(
    'codegen',
    '--platform=all',
    `--outputPath=${codegenDirectory}`,
  );
  const fileCount = fs
    .readdirSync(codegenDirectory, { recursive: true })
    .filter(name => /\.(h|cpp|mm|java)$/.test(name)).length;
  assert(fileCount > 0, 'codegen wrote no source file');
  console.log(`codegen: ${fileCount} source files`);
};

try {
  checkAutolinking();
  checkCodegen();
  PLATFORMS.forEach(checkBundle);
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
