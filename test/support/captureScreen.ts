import { expect, type Page } from '@playwright/test';
import { getVisibleText } from './browserFixtures';

/** The last variant is the one that tests run in. */
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 693 },
  { colorScheme: 'light', width: 320, height: 693 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;
const STABLE_FRAME_COUNT = 8;

/** Animations change inline styles. A skeleton or a spinner never stops, so it is ignored. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver((mutations) => {
      if (mutations.some(({ target }) => !target.closest('[role=progressbar], [role=timer]'))) {
        stableFrameCount = 0;
      }
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await document.fonts.ready;
    while (stableFrameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/**
 * Waits for `expectedText`, then writes `screenshots/<scheme>-<width>/<name>.png` for each variant.
 * `fullHeight` shows the whole of a long screen.
 */
export async function captureScreen(
  page: Page,
  name: string,
  expectedText: string | RegExp,
  fullHeight?: number,
) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: fullHeight ?? height });
    await waitForStableLayout(page);
    await page.screenshot({ path: `screenshots/${colorScheme}-${width}/${name}.png` });
  }
  await page.setViewportSize(VARIANTS.at(-1));
}
