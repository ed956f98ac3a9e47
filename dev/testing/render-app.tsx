import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { RecipeRecord } from '@/domain/recipes/recipe';
import { App } from '@/presentation/app';

import type { LibrarySeed } from '../sample-library';
import { createTestDependencies, type TestDependencies } from './test-dependencies';

const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1194, height: 834 };

/** Longer than any sheet or toast animation. */
const ANIMATION_TIMEOUT_MS = 400;

interface RenderOptions extends LibrarySeed {
  window?: { width: number; height: number };
  /** Replaces individual stand-in ports. */
  dependencies?: Partial<TestDependencies>;
}

/** Advances Jest's fake timers and flushes the resulting promises and renders. */
export async function advanceTime(durationMs = ANIMATION_TIMEOUT_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, with real stores and navigation, over stand-in ports. */
export async function renderApp({ window = PHONE_WINDOW, dependencies: overrides, ...seed }: RenderOptions = {}) {
  const dependencies = { ...createTestDependencies(seed), ...overrides };
  await act(() => Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } }));

  async function launchApp() {
    await render(<App dependencies={dependencies} />);
    await advanceTime();
  }

  async function restartApp() {
    await screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { ...dependencies, restartApp };
}

export async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens Recipe View from the list. */
export function openRecipe(title: string) {
  return pressButton(new RegExp(`^${title},`));
}

/** Renders the app with `record` stored, and opens it. */
export async function renderRecipe(record: RecipeRecord, options: RenderOptions = {}) {
  const app = await renderApp({ recipes: [record], ...options });
  await openRecipe(record.recipe.title);
  return app;
}

/** Renders the app with `record` stored, and opens it in the editor. */
export async function renderEditor(record: RecipeRecord) {
  const app = await renderRecipe(record);
  await pressButton('Edit');
  return app;
}

/** Renders the app, with an empty library by default, and opens the editor for a new recipe. */
export async function renderNewRecipe(options: RenderOptions = {}) {
  const app = await renderApp({ recipes: [], ...options });
  await pressButton('New recipe');
  return app;
}

export function selectOption(name: string | RegExp) {
  return pressByRole('radio', name);
}

export async function runAccessibilityAction(name: string | RegExp, actionName: string) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function failNextCall(port, methodName: string) {
  jest.spyOn(port, methodName).mockRejectedValueOnce(new Error(`Injected ${methodName} failure`));
}

export function listStoredRecords(storage: TestDependencies['storage']): RecipeRecord[] {
  return [...storage.entries].filter(([key]) => key.startsWith('recipe:')).map(([, json]) => JSON.parse(json));
}
