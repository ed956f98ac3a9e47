import { buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { fillField, pressButton, pressByRole, renderRecipe, selectOption } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const PIE = buildRecord({ servings: 10 }, [
  buildIngredient(2, 'us_cup', 'Flour', { foodId: 'plain-flour' }),
  buildIngredient(500, 'g', 'Mince'),
  buildStep('Add 100 ml of water.'),
]);

async function openScaleSheet() {
  await renderRecipe(PIE);
  await pressButton('Scale & Convert');
}

test('opens on the size that the view shows', async () => {
  await renderRecipe(PIE);
  await pressButton('Increase yield');
  await pressButton('Scale & Convert');
  expect(screen.getByLabelText('Target yield')).toHaveDisplayValue('11');
});

test('a typed factor previews each amount beside its previous value', async () => {
  await openScaleSheet();
  await selectOption('Factor');
  await fillField('Scale factor', '1,5');
  expect(screen.getByLabelText('Mince, 750 g, was 500 g')).toBeOnTheScreen();
});

test('a factor above 20 shows the allowed range', async () => {
  await openScaleSheet();
  await selectOption('Factor');
  await fillField('Scale factor', '21');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a factor from 0.1 to 20.');
});

test('a field that is focused and left without typing keeps its value', async () => {
  await openScaleSheet();
  await fireEvent(screen.getByLabelText('Target yield'), 'focus');
  await pressButton('Done');
  expect(screen.getByLabelText('Target yield')).toHaveDisplayValue('10');
});

test('a fraction key appends to the focused field', async () => {
  await openScaleSheet();
  await fireEvent(screen.getByLabelText('Target yield'), 'focus');
  await fillField('Target yield', '2');
  await pressButton('One half');
  expect(screen.getByLabelText('Target yield')).toHaveDisplayValue('2½');
});

test('a fraction key replaces a pre-filled value', async () => {
  await openScaleSheet();
  await selectOption('Factor');
  await fireEvent(screen.getByLabelText('Scale factor'), 'focus');
  await pressButton('One half');
  expect(screen.getByLabelText('Scale factor')).toHaveDisplayValue('½');
});

test('a volume in a step is listed as unchanged', async () => {
  await openScaleSheet();
  await pressButton('Increase target yield');
  expect(screen.getByText('Step 1: 100 ml')).toBeOnTheScreen();
});

test('Weigh dry ingredients previews 2 cups of flour as 250 g', async () => {
  await openScaleSheet();
  await pressByRole('switch', 'Weigh dry ingredients');
  expect(screen.getByLabelText('Flour, 250 g, was 2 US cups')).toBeOnTheScreen();
});

test.each([
  ['400', 'g'],
  ['0.4', 'kg'],
])('an available %s %s of a required 500 g gives ×0.8', async (text, unitLabel) => {
  await openScaleSheet();
  await selectOption('I have…');
  await selectOption('Mince');
  await fillField('Amount you have', text);
  await selectOption(unitLabel);
  expect(screen.getByText('×0.8 · 8 servings')).toBeOnTheScreen();
});

test('a round pan from 20 cm to 23 cm gives ×1.32', async () => {
  await openScaleSheet();
  await selectOption('Tin');
  await fillField('Your tin, diameter', '23');
  expect(screen.getByText(/^×1\.32 /)).toBeOnTheScreen();
});

test('a default pan dimension follows its unit', async () => {
  await openScaleSheet();
  await selectOption('Tin');
  await fireEvent.press(screen.getAllByRole('radio', { name: 'inches' })[0]);
  expect(screen.getByLabelText("Recipe's tin, diameter")).toHaveDisplayValue('8');
});
