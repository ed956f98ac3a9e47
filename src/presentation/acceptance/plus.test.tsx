import { buildHeading, buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { generateRecipes } from '@dev/sample-library';
import { createMemoryDocuments } from '@dev/stand-ins/memory-documents';
import { listStoredRecords, openRecipe, pressButton, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

test('acceptance 7: New recipe opens Upgrade for a free user with 5 recipes', async () => {
  await renderApp({ recipes: generateRecipes(5, 1) });

  await pressButton('New recipe');

  expect(screen.getByRole('heading', { name: 'Pottle Plus' })).toBeVisible();
});

test('acceptance 8: a Plus user shares a PDF with the title, photo and ingredients', async () => {
  const { documents } = await renderApp({ hasPlus: true });
  await openRecipe('Blueberry Pancakes');

  await pressButton('Share/Export');
  await pressButton('PDF');

  const [{ fileName, fileType, text: html }] = documents.sharedFiles;
  expect([fileName, fileType.mimeType]).toEqual(['Blueberry Pancakes.pdf', 'application/pdf']);
  expect(html).toContain('Blueberry Pancakes</h1>');
  expect(atob(html.match(/<img [^>]*base64,([^"]+)/)[1])).toContain('blueberry-pancakes');
  expect(html.replace(/(<[^>]+>|\s)+/g, ' ')).toContain('2 cups Plain flour 2 tbsp Caster sugar');
});

test('acceptance 9: a sent recipe previews and imports on a second device with every field and its photo', async () => {
  const photoBase64 = btoa('\xff\xd8\xffscones');
  const details = {
    title: 'Scones',
    tagline: 'Jam first',
    servings: 9,
    yieldLabel: 'scones',
    unitSystem: 'uk',
    rowColourDefault: '#E0559B',
  };
  const rows = [
    buildHeading('Dough', '#8B5CF6'),
    buildIngredient(12.3456, 'oz', 'Plain flour', { foodId: 'plain-flour', note: 'sifted', colour: '#D9A406' }),
    buildIngredient(1.5, 'count', 'Eggs', { size: 'large', unrounded: { quantity: 1.25 } }),
    buildIngredient(2, 'tbsp', 'Crème fraîche', { quantityMax: 3 }),
    buildIngredient(null, 'count', 'Jam', { quantityText: 'to serve' }),
    buildStep('Bake at 220°C for 12 minutes.'),
  ];
  const sender = await renderApp({
    hasPlus: true,
    recipes: [buildRecord({ ...details, photoUri: 'photos/a.jpg' }, rows)],
  });
  sender.photoStorage.files.set('photos/a.jpg', photoBase64);
  await openRecipe('Scones');
  await pressButton('Share/Export');
  await pressButton('Send recipe');
  await screen.unmount();

  const documents = createMemoryDocuments(sender.documents.sharedFiles[0].text);
  const recipient = await renderApp({ recipes: [], dependencies: { documents } });
  expect(screen.getByText('6 rows')).toBeVisible();
  await pressButton('Import');

  const [imported] = listStoredRecords(recipient.storage);
  expect(imported).toMatchObject({ recipe: details, rows });
  expect(recipient.photoStorage.files.get(imported.recipe.photoUri)).toBe(photoBase64);
});
