const { expect } = require('@playwright/test');
const { API_URL } = require('./environment');
const { findText } = require('./fixtures');

const OUTPUT_DIRECTORY = 'screenshots';
const LARGE_TEXT_SCALE = 1.3;
const DOUBLE_TAP_MS = 400;
const SMALL_VIEWPORT = { width: 360, height: 640 };

const ERROR_BODY = {
  code: 'internal_error',
  message: 'Bizim tarafımızda bir sorun oluştu. Lütfen yeniden deneyin.',
  field_errors: {},
  details: {},
};

/**
 * ActionButton ignores a second press within DOUBLE_TAP_MS. Without this wait, a test that presses
 * the same button before and after a screenshot would fail on a fast machine.
 */
const waitUntilPressable = page =>
  page.evaluate(intervalMs => {
    if (!window.lastClickTime) {
      const recordClick = () => {
        window.lastClickTime = Date.now();
      };
      recordClick();
      window.addEventListener('click', recordClick, { capture: true });
    }
    const remainingMs = window.lastClickTime + intervalMs - Date.now();
    return new Promise(resolve => setTimeout(resolve, remainingMs));
  }, DOUBLE_TAP_MS + 50);

/** A script moves the toast, so Playwright's `animations` option does not finish its entrance. */
const waitUntilToastStops = async page => {
  let previousPositions = '';
  const isUnchanged = async () => {
    const positions = await page
      .getByRole('alert')
      .evaluateAll(elements =>
        elements.map(element => element.getBoundingClientRect().top).join(),
      );
    const isSame = positions === previousPositions;
    previousPositions = positions;
    return isSame;
  };
  await expect.poll(isUnchanged, { intervals: [100] }).toBe(true);
};

const saveScreenshot = async (page, name, anchor) => {
  await page.evaluate(() => document.fonts.ready);
  await waitUntilToastStops(page);
  await anchor?.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}.png`,
    animations: 'disabled',
  });
  await waitUntilPressable(page);
};

const findRetryButton = page =>
  page.getByRole('button', { name: 'Yeniden dene' }).first();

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
 * Holds the API requests whose path matches `pathPattern`. Returns a function that answers them,
 * and later ones, with a server error.
 */
const holdRequests = async (page, pathPattern) => {
  let failRequests;
  const failed = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(
    url => url.origin === API_URL && pathPattern.test(url.pathname),
    async route => {
      await failed;
      await route.fulfill({ status: 500, json: ERROR_BODY });
    },
  );
  return failRequests;
};

/** Saves the loading and failed states of the query that `startQuery` starts, and retries it. */
const saveFallbackScreenshots = async (page, name, pathPattern, startQuery) => {
  const failRequests = await holdRequests(page, pathPattern);
  await startQuery();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await saveScreenshot(page, `${name}-loading`);

  failRequests();
  const retryButton = findRetryButton(page);
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, `${name}-failed`);

  await page.unrouteAll({ behavior: 'wait' });
  await retryButton.click();
  // Until the error is replaced, the absence of a progress bar does not mean that data loaded.
  await expect(retryButton).toBeHidden();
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
  await saveFallbackScreenshots(page, name, pathPattern, openScreen);
  await saveLoadedScreenshots(page, name);
  await saveOfflineScreenshot(page, name);
};

/** Presses `buttonName`, and saves the screen while its request is pending and after it failed. */
const saveSubmissionScreenshots = async (
  page,
  name,
  pathPattern,
  buttonName,
) => {
  const failRequests = await holdRequests(page, pathPattern);
  const button = page.getByRole('button', { name: buttonName }).last();
  await button.click();
  await expect(button).toHaveAttribute('aria-busy', 'true');
  await saveScreenshot(page, `${name}-submitting`);

  failRequests();
  const error = page.getByText(ERROR_BODY.message).first();
  await expect(error).toBeInViewport({ ratio: 1 });
  await saveScreenshot(page, `${name}-submit-failed`);
  await page.unrouteAll({ behavior: 'wait' });
};

const waitForOfflineBanner = page =>
  expect(findText(page, 'Çevrimdışısınız').first()).toBeVisible();

const saveOfflineScreenshot = async (page, name) => {
  await page.context().setOffline(true);
  await waitForOfflineBanner(page);
  await saveScreenshot(page, `${name}-offline`);
  await page.context().setOffline(false);
};

/** Saves a loaded screen whose data fails to refresh when the network returns. */
const saveRefreshFailureScreenshot = async (page, name, pathPattern) => {
  const failRequests = await holdRequests(page, pathPattern);
  failRequests();
  await page.context().setOffline(true);
  await waitForOfflineBanner(page);
  await page.context().setOffline(false);
  const error = findText(page, ERROR_BODY.message).last();
  await expect(error).toBeVisible();
  await saveScreenshot(page, `${name}-refresh-failed`, error);

  await page.unrouteAll({ behavior: 'wait' });
  await findRetryButton(page).click();
  await expect(findRetryButton(page)).toBeHidden();
};

module.exports = {
  holdRequests,
  saveFallbackScreenshots,
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveRefreshFailureScreenshot,
  saveScreenshot,
  saveSubmissionScreenshots,
  waitUntilLoaded,
};
