// Checks the two directions of one contract: a file that parses can be stored, and a stored recipe parses as a file.

import { readFileSync } from 'node:fs';

import { buildRecord, buildStep } from '@dev/recipe-builders';
import { launchRecipeStore } from '@dev/testing/launch-recipe-store';
import { createTestDependencies } from '@dev/testing/test-dependencies';
import fc from 'fast-check';

import { MAX_ROW_COUNT } from '@/domain/recipes/limits';
import { parseRecipeFile, serialiseRecipeFile } from '@/domain/sharing/recipe-file';
import { MAX_RECORD_BYTES, measureRecordBytes } from '@/domain/sharing/record-size';

const FIXTURE_TEXT = readFileSync(require.resolve('@/domain/sharing/fixtures/version-1.pottle'), 'utf8');
const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };

async function insertRecipe(content, photoBase64) {
  const store = await launchRecipeStore(createTestDependencies({ recipes: [] }));
  return store.getState().insertRecipe(content, photoBase64 === null ? null : { kind: 'base64', base64: photoBase64 });
}

function spliceFixture(index, deleteCount, insertion) {
  return FIXTURE_TEXT.slice(0, index) + insertion + FIXTURE_TEXT.slice(index + deleteCount);
}

const fixtureWithReplacedValue = fc
  .tuple(
    fc.constantFrom(...FIXTURE_TEXT.matchAll(/(?<=": )[^[{].*?(?=,?$)/gm)),
    fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double(), fc.nat(2000)),
  )
  .map(([match, value]) => spliceFixture(match.index, match[0].length, JSON.stringify(value)));

const fixtureWithReplacedText = fc
  .tuple(fc.nat(FIXTURE_TEXT.length), fc.nat(40), fc.string())
  .map((parameters) => spliceFixture(...parameters));

const fileText = fc.oneof(fixtureWithReplacedValue, fixtureWithReplacedText, fc.json(), fc.string({ unit: 'binary' }));

test('any text is refused with an error code, or can be stored and re-exported', async () => {
  const property = fc.asyncProperty(fileText, async (text) => {
    const parsed = parseRecipeFile(text);
    if (!parsed.ok) return typeof parsed.error === 'string';

    const { photoBase64 } = parsed.value;
    const inserted = await insertRecipe(parsed.value, photoBase64);
    return inserted.ok && parseRecipeFile(serialiseRecipeFile(inserted.value, photoBase64)).ok;
  });

  await fc.assert(property, FUZZ_OPTIONS);
});

test.each([
  ['accept a recipe at the size limit', 0, true],
  ['refuse a recipe one byte over the size limit', 1, false],
])('the parser and storage both %s', async (_, excessBytes, expectedOk) => {
  const { photoBase64 } = JSON.parse(FIXTURE_TEXT);
  const record = buildRecord({}, Array(MAX_ROW_COUNT).fill(buildStep('餃'.repeat(1100))));
  const paddingBytes = MAX_RECORD_BYTES + excessBytes - measureRecordBytes(record, true);
  for (let index = 0; index < paddingBytes; index += 1) record.rows[index % MAX_ROW_COUNT].text += 'a';

  expect((await insertRecipe(record, photoBase64)).ok).toBe(expectedOk);
  expect(parseRecipeFile(serialiseRecipeFile(record, photoBase64)).ok).toBe(expectedOk);
});
