import { createFailure, createSuccess, type Result } from '../result';

export type NumberError = 'empty' | 'not-a-number' | 'negative' | 'zero-denominator' | 'ambiguous-comma';

const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+)(?:\.\d+)?$/;
const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:([1-9]\d*)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;

/** Rewrites Unicode digits, fractions, dashes and spaces as ASCII: "1½" becomes "1 1/2". */
export function normaliseNumberText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
    .normalize('NFKC')
    .replace(/[⁄∕]/g, '/')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseFraction(text: string): Result<number, NumberError> {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return createFailure('not-a-number');

  const [, integerText, numeratorText, denominatorText] = match;
  if (Number(denominatorText) === 0) return createFailure('zero-denominator');
  const fraction = Number(numeratorText) / Number(denominatorText);
  if (integerText !== undefined && fraction >= 1) return createFailure('not-a-number');
  return requireFinite(Number(integerText ?? 0) + fraction);
}

function requireFinite(value: number): Result<number, NumberError> {
  return Number.isFinite(value) ? createSuccess(value) : createFailure('not-a-number');
}

/** Parses a non-negative decimal, fraction or mixed number, as typed in a quantity, servings or factor field. */
export function parseQuantity(text: string): Result<number, NumberError> {
  const normalised = normaliseNumberText(text);
  if (normalised === '') return createFailure('empty');
  if (/^- ?[.,]?\d/.test(normalised)) return createFailure('negative');
  if (AMBIGUOUS_COMMA_PATTERN.test(normalised)) return createFailure('ambiguous-comma');
  if (GROUPED_PATTERN.test(normalised)) return requireFinite(Number(normalised.replace(/[, ]/g, '')));
  if (DECIMAL_PATTERN.test(normalised)) return requireFinite(Number(normalised.replace(',', '.')));
  return parseFraction(normalised);
}
