const { execSync } = require('node:child_process');

// Chromium renders these pages for every context, which costs a second of CPU time each.
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

// The last --disable-features wins, so this repeats the entries of Playwright's that matter here.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser')
    .toString()
    .trim();

const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES]}`,
  ],
};

module.exports = { LAUNCH_OPTIONS };
