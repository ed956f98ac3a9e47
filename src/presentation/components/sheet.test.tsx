import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import { advanceTime, pressButton, renderRecipe } from '@dev/testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openSheet() {
  const app = await renderRecipe(buildRecord({}, [buildIngredient(200, 'g', 'Flour')]));
  await pressButton('Scale & Convert');
  return app;
}

function querySheet() {
  return screen.queryByTestId('Modal', { includeHiddenElements: true });
}

test('Android Back closes the sheet', async () => {
  await openSheet();
  await fireEvent(querySheet(), 'requestClose');
  await advanceTime();
  expect(querySheet()).toBeNull();
});

test('a file opened from another app closes the sheet', async () => {
  const { documents } = await openSheet();
  await act(() => documents.openFile('{}'));
  await advanceTime();
  expect(querySheet()).toBeNull();
});
