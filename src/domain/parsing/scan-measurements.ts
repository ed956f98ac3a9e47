import { extractMeasurements } from 'parse-ingredient';

import { MEASURED_UNIT_DEFINITIONS } from './unit-words';
import { DIGIT_PATTERN } from './vocabulary';

/** A number or range followed by a unit of weight, volume or length. */
export interface Measurement {
  text: string;
  /** `text` without its unit. */
  quantityText: string;
  /** parse-ingredient's id, such as "tablespoon". */
  unitId: string;
  isLength: boolean;
  startIndex: number;
  endIndex: number;
}

const SCAN_OPTIONS = {
  additionalUOMs: MEASURED_UNIT_DEFINITIONS,
  measurementUnits: 'convertible',
  ignoreUOMs: ['m', 'm.'],
} as const;

/** parse-ingredient needs whitespace on both sides of a number, which "2x400g" and "150g/5oz" lack. */
const MISSING_SPACE_PATTERN = /[\d¼-¾⅐-⅞](?=[a-z])|(?:[a-z]\.? ?\/|[x×*+=|≈])(?=\.?[\d¼-¾⅐-⅞])/gi;

/** "2 C" is cups, but "180 C" is a temperature. */
const CELSIUS_PATTERN = /(?<![\d.,/])(?:[2-9]\d|\d{3})(?:\.\d)?\s?c\.?$/i;

/**
 * Locates the measurements in `text`, in order. Indices refer to `text` as given. The package's `parseIngredient` is
 * unsuitable: it reports no positions, and each call compiles Unicode patterns, which is slow on Hermes.
 */
export function scanMeasurements(text: string): Measurement[] {
  if (!DIGIT_PATTERN.test(text)) return [];
  const insertedIndices: number[] = [];
  const spacedText = text.replace(/\s/g, ' ').replace(MISSING_SPACE_PATTERN, (match: string, index: number) => {
    insertedIndices.push(index + match.length + insertedIndices.length);
    return `${match} `;
  });
  const getSourceIndex = (spacedIndex: number): number =>
    spacedIndex - insertedIndices.filter((index) => index < spacedIndex).length;

  return extractMeasurements(spacedText, SCAN_OPTIONS)
    .filter((measurement) => !CELSIUS_PATTERN.test(measurement.text))
    .map((measurement) => {
      const startIndex = getSourceIndex(measurement.startIndex);
      const endIndex = getSourceIndex(measurement.endIndex);
      return {
        text: text.slice(startIndex, endIndex),
        quantityText: text.slice(startIndex, endIndex - measurement.unitOfMeasure.length).replace(/\s?[-–]?\s?$/, ''),
        unitId: measurement.unitOfMeasureID,
        isLength: measurement.unitType === 'length',
        startIndex,
        endIndex,
      };
    });
}
