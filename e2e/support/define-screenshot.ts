import { expect, type Page } from '@playwright/test';

import { launchApp, type LaunchOptions, test } from './test';

const ANIMATION_TIMEOUT_MS = 500;
const MIN_TARGET_SIZE = 44;

/** Runs in the page. */
function scaleFontRules(fontScale: number) {
  const insertRule = CSSStyleSheet.prototype.insertRule;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_, name, size) => `${name}:${size * fontScale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

/** A browser has no system font scale, so this scales text styles and the constant that Dimensions reports. */
async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleFontRules, fontScale);
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    expect(bundle.includes('fontScale:1,')).toBe(true);
    await route.fulfill({
      response,
      body: bundle.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
}

/** Lists the visible controls that have no label or a target under `minSize`. */
function listInaccessibleControls(minSize: number) {
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, textarea, [role=radio], [role=switch], [role=checkbox], [role=link]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => !control.ariaLabel || Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => `${control.ariaLabel ?? control.outerHTML}: ${control.offsetWidth}×${control.offsetHeight}`);
}

/** Captures one state in light and dark as screenshots/<device>/<name>-<scheme>.png, and checks its controls. */
export function defineScreenshot(name: string, options: LaunchOptions, prepareState?: (page: Page) => Promise<void>) {
  test(name, async ({ page, fontScale }, testInfo) => {
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await launchApp(page, options);
    await prepareState?.(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        animations: 'disabled',
        path: `screenshots/${testInfo.project.name}/${name}-${colorScheme}.png`,
      });
    }
    expect(await page.evaluate(listInaccessibleControls, MIN_TARGET_SIZE)).toEqual([]);
  });
}
