import { createSuccess, type Result } from '../result';
import { parsePositiveNumber, type PositiveNumberError } from './parse-positive-number';

const CENTIMETRES_PER_UNIT = { cm: 1, in: 2.54 };
const DEFAULT_DIMENSIONS = { cm: { widthText: '20', lengthText: '30' }, in: { widthText: '8', lengthText: '12' } };

export interface PanSize {
  shape: 'round' | 'square' | 'rectangle';
  lengthUnit: keyof typeof CENTIMETRES_PER_UNIT;
  /** The diameter of a round pan, or the side of a square one. */
  widthText: string;
  /** Read only for a rectangle. */
  lengthText: string;
}

/** Calculates the base area in square centimetres. */
export function calculatePanArea(pan: PanSize): Result<number, PositiveNumberError> {
  const width = parsePositiveNumber(pan.widthText);
  if (!width.ok) return width;
  const length = pan.shape === 'rectangle' ? parsePositiveNumber(pan.lengthText) : width;
  if (!length.ok) return length;

  const boundingArea = width.value * length.value * CENTIMETRES_PER_UNIT[pan.lengthUnit] ** 2;
  return createSuccess(pan.shape === 'round' ? (boundingArea * Math.PI) / 4 : boundingArea);
}

export function createDefaultPan(lengthUnit: PanSize['lengthUnit']): PanSize {
  return { shape: 'round', lengthUnit, ...DEFAULT_DIMENSIONS[lengthUnit] };
}

/** A dimension that still has its default follows the unit. A typed one stays as typed. */
export function changePanUnit(pan: PanSize, lengthUnit: PanSize['lengthUnit']): PanSize {
  const getDimension = (key: 'widthText' | 'lengthText'): string =>
    pan[key] === DEFAULT_DIMENSIONS[pan.lengthUnit][key] ? DEFAULT_DIMENSIONS[lengthUnit][key] : pan[key];
  return { ...pan, lengthUnit, widthText: getDimension('widthText'), lengthText: getDimension('lengthText') };
}
