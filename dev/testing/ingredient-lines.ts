import { parseIngredientLine } from '@/domain/parsing/parse-ingredient-line';

export function parseUsLine(line: string) {
  return parseIngredientLine(line, 'us');
}

export function buildParsedIngredient(quantity, unit, name, note = '', fields = {}) {
  return { quantity, quantityText: null, unit, size: null, name, note, ...fields };
}

/** Each case is a line followed by the arguments of `buildParsedIngredient`. */
export function testLines(title: string, cases) {
  test.each(cases)(`${title}: %s`, (line, ...expected) => {
    expect(parseUsLine(line)).toEqual(buildParsedIngredient(...expected));
  });
}
