import { createLibraryEntries, type LibrarySeed } from '@dev/sample-library';
import { test as base, expect, type FileChooser, type Locator, type Page } from '@playwright/test';

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

/** Emulates the device's insets, and fails a test on a page error or console.error. */
export const test = base.extend<DeviceOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],
  page: async ({ page, safeAreaInsets }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export interface LaunchOptions extends LibrarySeed {
  /** A query string of the scenario parameters in docs/development.md. */
  scenario?: string;
}

/** Seeds storage once and opens the app. `page.reload()` then acts as a restart. */
export async function launchApp(page: Page, { scenario = '', ...seed }: LaunchOptions = {}) {
  await page.addInitScript((entries) => {
    if (window !== window.top || !location.protocol.startsWith('http') || localStorage.length > 0) return;
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, createLibraryEntries(seed));
  await page.goto(`/?${scenario}`);
  await page.getByRole('heading', { name: 'Recipes', exact: true }).waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function clickButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openRecipe(page: Page, title: string) {
  await clickButton(page, new RegExp(`^${title},`));
}

export async function dragPointer(element: Locator, offset: { x: number; y: number }) {
  const { mouse } = element.page();
  await element.hover();
  const box = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, { steps: 12 });
  await mouse.up();
}

/** Swipes a recipe card left, which reveals its Delete button. */
export async function swipeCard(page: Page, title: string) {
  await dragPointer(getButton(page, new RegExp(`^${title},`)), { x: -150, y: 0 });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Clicks a button that opens the file chooser, and chooses `file`. */
export async function chooseFile(page: Page, buttonName: string, file: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}

export async function submitField(page: Page, name: string, text: string) {
  const field = getField(page, name);
  await field.fill(text);
  await field.press('Enter');
}

/** Scrolls a virtualised list down until it mounts the button, then clicks it. */
export async function clickListButton(page: Page, name: string | RegExp) {
  await expect(async () => {
    if (await getButton(page, name).isVisible()) return;
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 200);
    await expect(getButton(page, name)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await clickButton(page, name);
}
