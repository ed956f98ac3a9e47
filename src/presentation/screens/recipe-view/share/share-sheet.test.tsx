import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import { advanceTime, failNextCall, pressButton, renderRecipe } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const BREAD = buildRecord({ title: 'Bread', photoUri: 'photos/missing.jpg' }, [buildIngredient(200, 'g', 'Flour')]);
const PRINT_DURATION_MS = 5000;

function openBread(options) {
  return renderRecipe(BREAD, { hasPlus: true, ...options });
}

async function selectShareOption(name) {
  await pressButton(/^Share\/Export/);
  await pressButton(name);
  await advanceTime();
}

function delayPdfCreation(documents) {
  const { createPdfFile } = documents;
  documents.createPdfFile = (...parameters) =>
    new Promise((resolve) => setTimeout(() => resolve(createPdfFile(...parameters)), PRINT_DURATION_MS));
}

describe('while the recipe is scaled on screen', () => {
  async function openScaledBread() {
    const app = await openBread();
    await pressButton('Increase yield');
    return app;
  }

  test('each option says which size it shares', async () => {
    await openScaledBread();

    await pressButton('Share/Export');

    expect(screen.getByRole('button', { name: 'PDF' })).toHaveTextContent(/As on screen: 5 servings/);
    expect(screen.getByRole('button', { name: 'Send recipe' })).toHaveTextContent(/As written: 4 servings/);
  });

  test('the PDF has the amounts on screen', async () => {
    const { documents } = await openScaledBread();

    await selectShareOption('PDF');

    expect(documents.sharedFiles[0].text).toContain('>250 g<');
  });

  test('Send recipe shares the stored amounts', async () => {
    const { documents } = await openScaledBread();

    await selectShareOption('Send recipe');

    expect(JSON.parse(documents.sharedFiles[0].text)).toMatchObject({
      recipe: { servings: 4 },
      rows: [{ quantity: 200 }],
    });
  });
});

describe('with Plus', () => {
  test.each([
    ['US', { width: 612, height: 792 }],
    ['GB', { width: 595, height: 842 }],
  ])('region %s prints on a page of %j', async (regionCode, expectedSize) => {
    const { documents } = await openBread({ dependencies: { regionCode } });

    await selectShareOption('PDF');

    expect(documents.sharedFiles[0].pageFormat).toMatchObject(expectedSize);
  });

  test('a recipe whose photo file is missing is sent without a photo', async () => {
    const { documents } = await openBread();

    await selectShareOption('Send recipe');

    expect(JSON.parse(documents.sharedFiles[0].text).photoBase64).toBeNull();
  });

  test('the sheet closes after sharing', async () => {
    await openBread();

    await selectShareOption('PDF');

    expect(screen.queryByRole('heading', { name: 'Share/Export' })).toBeNull();
  });

  test('the selected option is busy while its file is created', async () => {
    delayPdfCreation((await openBread()).documents);

    await selectShareOption('PDF');

    expect(screen.getByRole('button', { name: 'PDF' })).toBeBusy();
  });

  test('a second option is ignored while the first runs', async () => {
    const { documents } = await openBread();
    delayPdfCreation(documents);

    await selectShareOption('PDF');
    await pressButton('Send recipe');
    await advanceTime(PRINT_DURATION_MS);

    expect(documents.sharedFiles).toMatchObject([{ fileName: 'Bread.pdf' }]);
  });

  test('closing the sheet cancels an export that is not ready', async () => {
    const { documents } = await openBread();
    delayPdfCreation(documents);

    await selectShareOption('PDF');
    await pressButton('Close');
    await advanceTime(PRINT_DURATION_MS);

    expect(documents.sharedFiles).toEqual([]);
  });

  test.each([
    ['createPdfFile', /file couldn't be made/],
    ['shareFile', /Sharing didn't open/],
  ])('a failure of %s shows in the sheet', async (method, expectedMessage) => {
    const { documents } = await openBread();
    failNextCall(documents, method);

    await selectShareOption('PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a failed export can be retried', async () => {
    const { documents } = await openBread();
    failNextCall(documents, 'createPdfFile');
    await selectShareOption('PDF');

    await pressButton('PDF');

    expect(documents.sharedFiles).toHaveLength(1);
  });
});

describe('without Plus', () => {
  test.each([
    ['PDF', /Turn this recipe into a page/],
    ['Send recipe', /Send this recipe to a friend/],
  ])('%s opens Upgrade with its own reason', async (name, expectedSentence) => {
    await openBread({ hasPlus: false });

    await selectShareOption(name);

    expect(screen.getByText(expectedSentence)).toBeVisible();
  });

  test('closing Upgrade shares nothing', async () => {
    const { documents } = await openBread({ hasPlus: false });
    await selectShareOption('PDF');

    await pressButton('Close');

    expect(documents.sharedFiles).toEqual([]);
  });

  test('the export continues after a purchase', async () => {
    const { documents } = await openBread({ hasPlus: false });
    await selectShareOption('Send recipe');

    await pressButton('Buy Plus');
    await pressButton('Continue');

    expect(documents.sharedFiles).toMatchObject([{ fileName: 'Bread.pottle' }]);
  });

  test('the sheet reopens with the error when the continued export fails', async () => {
    const { documents } = await openBread({ hasPlus: false });
    failNextCall(documents, 'createPdfFile');
    await selectShareOption('PDF');

    await pressButton('Buy Plus');
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/file couldn't be made/);
  });
});
