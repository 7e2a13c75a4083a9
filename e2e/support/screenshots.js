const { expect } = require('@playwright/test');
const { API_URL } = require('./environment');

const OUTPUT_DIRECTORY = 'screenshots';
const LARGE_TEXT_SCALE = 1.3;
const SMALL_VIEWPORT = { width: 360, height: 640 };

const ERROR_BODY = {
  code: 'internal_error',
  message: 'Bizim tarafımızda bir sorun oluştu. Lütfen yeniden deneyin.',
  field_errors: {},
  details: {},
};

const saveScreenshot = async (page, name, anchor) => {
  await page.evaluate(() => document.fonts.ready);
  await anchor?.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}.png`,
    animations: 'disabled',
  });
};

const waitUntilLoaded = page =>
  expect(
    page.getByRole('progressbar', { name: /^(Yükleniyor|Loading)$/ }),
  ).toHaveCount(0);

/** Imitates the system's text size. Returns a handle to a function that restores the text. */
const scaleText = (page, scale) =>
  page.evaluateHandle(factor => {
    const elements = [...document.querySelectorAll('[dir=auto]')].filter(
      element => !getComputedStyle(element).fontFamily.includes('Icons'),
    );
    const animations = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const keyframe = {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: `calc(${lineHeight} * ${factor})`,
      };
      return element.animate([keyframe, keyframe], { fill: 'forwards' });
    });
    return () => animations.forEach(animation => animation.cancel());
  }, scale);

/**
 * Saves a loaded screen at the default size, on a small phone, and there with large text. The
 * optional locator `anchor` is scrolled into view for each.
 */
const saveLoadedScreenshots = async (page, name, anchor) => {
  const viewport = page.viewportSize();
  await waitUntilLoaded(page);
  await saveScreenshot(page, name, anchor);
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}-small`, anchor);
  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}-large-text`, anchor);
  await restoreText.evaluate(restore => restore());
  await page.setViewportSize(viewport);
};

/**
 * Saves a screen's loading, failed, loaded and offline states. `openScreen` navigates to the screen
 * for the first time, and `pathPattern` matches the API path that it loads.
 */
const saveQueryStateScreenshots = async (
  page,
  name,
  pathPattern,
  openScreen,
) => {
  const isScreenRequest = url =>
    url.origin === API_URL && pathPattern.test(url.pathname);
  let releaseRequests;
  const released = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(isScreenRequest, async route => {
    await released;
    await route.fulfill({ status: 500, json: ERROR_BODY });
  });

  await openScreen();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await saveScreenshot(page, `${name}-loading`);

  releaseRequests();
  const retryButton = page
    .getByRole('button', { name: 'Yeniden dene' })
    .first();
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, `${name}-failed`);

  await page.unrouteAll({ behavior: 'wait' });
  await retryButton.click();
  await saveLoadedScreenshots(page, name);
  await saveOfflineScreenshot(page, name);
};

const saveOfflineScreenshot = async (page, name) => {
  await page.context().setOffline(true);
  await expect(
    page.getByText('Çevrimdışısınız').filter({ visible: true }).first(),
  ).toBeVisible();
  await saveScreenshot(page, `${name}-offline`);
  await page.context().setOffline(false);
};

module.exports = {
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveScreenshot,
  waitUntilLoaded,
};
