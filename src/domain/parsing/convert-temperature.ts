import { roundToStep } from '../quantities/rounding';
import type { TemperatureScale } from './find-temperatures';

export type OvenSetting = Record<Exclude<TemperatureScale, 'gas'>, number> & { gas: number | null };

type OvenTableRow = Record<TemperatureScale, number>;

/** Published tables give gas ½ and gas 3 two Celsius values each. The first row of a pair is the one shown. */
const OVEN_TABLE: readonly OvenTableRow[] = [
  { celsius: 110, fahrenheit: 225, gas: 0.25 },
  { celsius: 120, fahrenheit: 250, gas: 0.5 },
  { celsius: 130, fahrenheit: 250, gas: 0.5 },
  { celsius: 140, fahrenheit: 275, gas: 1 },
  { celsius: 150, fahrenheit: 300, gas: 2 },
  { celsius: 160, fahrenheit: 325, gas: 3 },
  { celsius: 170, fahrenheit: 325, gas: 3 },
  { celsius: 180, fahrenheit: 350, gas: 4 },
  { celsius: 190, fahrenheit: 375, gas: 5 },
  { celsius: 200, fahrenheit: 400, gas: 6 },
  { celsius: 220, fahrenheit: 425, gas: 7 },
  { celsius: 230, fahrenheit: 450, gas: 8 },
  { celsius: 240, fahrenheit: 475, gas: 9 },
  { celsius: 260, fahrenheit: 500, gas: 10 },
];

/** How much hotter a conventional oven is set than a fan oven. */
export const FAN_OFFSETS: Record<TemperatureScale, number> = { celsius: 20, fahrenheit: 25, gas: 0 };

const DIAL_STEP_DEGREES = 5;
const MAX_GAS_MARK_DISTANCE_FAHRENHEIT = 15;

export function convertToFahrenheit(celsius: number): number {
  return (celsius * 9) / 5 + 32;
}

export function convertToCelsius(fahrenheit: number): number {
  return ((fahrenheit - 32) * 5) / 9;
}

function findNearestRow(value: number, scale: TemperatureScale): OvenTableRow {
  return OVEN_TABLE.reduce((nearest, row) =>
    Math.abs(row[scale] - value) < Math.abs(nearest[scale] - value) ? row : nearest,
  );
}

/** Looks `value` up in the conventional table. A value between rows is converted and rounded to a dial step. */
export function findOvenSetting(value: number, scale: TemperatureScale): OvenSetting {
  const row = findNearestRow(value, scale);
  if (scale === 'gas' || row[scale] === value) return row;

  const fahrenheit = scale === 'celsius' ? convertToFahrenheit(value) : value;
  const nearestRow = findNearestRow(fahrenheit, 'fahrenheit');
  const distance = Math.abs(nearestRow.fahrenheit - fahrenheit);
  return {
    celsius: roundToStep(convertToCelsius(fahrenheit), DIAL_STEP_DEGREES),
    fahrenheit: distance < DIAL_STEP_DEGREES ? nearestRow.fahrenheit : roundToStep(fahrenheit, DIAL_STEP_DEGREES),
    gas: distance <= MAX_GAS_MARK_DISTANCE_FAHRENHEIT ? nearestRow.gas : null,
  };
}
