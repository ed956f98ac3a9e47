import {
  convertToCelsius,
  convertToFahrenheit,
  FAN_OFFSETS,
  findOvenSetting,
  type OvenSetting,
} from './convert-temperature';
import { findTemperatures, type Temperature, type TemperatureScale } from './find-temperatures';
import { isOvenSetting } from './is-oven-setting';

export interface StepSegment {
  text: string;
  /** The equivalents of the temperature that ends `text`. */
  hint: string | null;
}

/** One setting written in several ways, such as "200C/180C fan/gas 6". */
type TemperatureGroup = [Temperature, ...Temperature[]];

const SCALES: readonly TemperatureScale[] = ['celsius', 'fahrenheit', 'gas'];
const GAS_FRACTIONS: Partial<Record<number, string>> = { 0.25: '¼', 0.5: '½' };
const GROUP_SEPARATOR_PATTERN =
  /^(?:[\s/|,;:()[\]=~–-]|or|about|fan|forced|assisted|convection|conventional|static|electric|oven){0,12}$/i;
/** Authors round their own conversions: 170°C is often paired with 325°F, which is 163°C. */
const EQUIVALENT_TOLERANCE = 0.06;

function formatValues(values: number[], scale: TemperatureScale): string {
  const labels = new Set(values.map((value) => GAS_FRACTIONS[value] ?? String(value)));
  const range = [...labels].join(values.some((value) => value < 0) ? ' to ' : '–');
  if (scale === 'gas') return `gas ${range}`;
  return scale === 'celsius' ? `${range}°C` : `${range}°F`;
}

function formatExactHint({ scale, values }: Temperature): string {
  return scale === 'celsius'
    ? formatValues(values.map(convertToFahrenheit).map(Math.round), 'fahrenheit')
    : formatValues(values.map(convertToCelsius).map(Math.round), 'celsius');
}

function formatOvenHint(source: Temperature, group: TemperatureGroup): string {
  const fanOffset = source.isFan ? FAN_OFFSETS[source.scale] : 0;
  const settings: OvenSetting[] = source.values.map((value) => findOvenSetting(value + fanOffset, source.scale));
  const missingScales = SCALES.filter((scale) => !group.some((member) => member.scale === scale && !member.isFan));

  const hint = missingScales
    .flatMap((scale) => {
      const values = settings.flatMap((setting) => setting[scale] ?? []);
      return values.length === settings.length ? [formatValues(values, scale)] : [];
    })
    .join(' · ');
  return source.isFan ? `no fan: ${hint}` : hint;
}

function areEquivalent(first: Temperature, second: Temperature): boolean {
  const celsius = [first, second].find(({ scale }) => scale === 'celsius')?.values[0];
  const fahrenheit = [first, second].find(({ scale }) => scale === 'fahrenheit')?.values[0];
  if (celsius === undefined || fahrenheit === undefined) return false;
  return Math.abs(convertToFahrenheit(celsius) - fahrenheit) <= Math.abs(fahrenheit) * EQUIVALENT_TOLERANCE;
}

function createHint(group: TemperatureGroup, temperatures: Temperature[], text: string): string | null {
  const hasScale = (scale: TemperatureScale): boolean => group.some((member) => member.scale === scale);
  if (hasScale('celsius') && hasScale('fahrenheit')) return null;

  const source = group.find((member) => !member.isFan) ?? group[0];
  if (temperatures.some((temperature) => areEquivalent(source, temperature))) return null;
  return group.some((member) => isOvenSetting(member, text)) ? formatOvenHint(source, group) : formatExactHint(source);
}

/** True for the first temperature of "350°F to 375°F", but not of the change "from 425°F to 350°F". */
function isLowerBound({ values, startIndex }: Temperature, separator: string, text: string): boolean {
  const isChange = /from\s$/i.test(text.slice(Math.max(0, startIndex - 'from '.length), startIndex));
  return values.length === 1 && !isChange && /^\s?(?:[-–—]|to|and)\s?$/i.test(separator);
}

function groupTemperatures(temperatures: Temperature[], text: string): TemperatureGroup[] {
  const groups: TemperatureGroup[] = [];
  for (const temperature of temperatures) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const separator = text.slice(previous?.endIndex, temperature.startIndex);
    const repeatsScale = previous?.scale === temperature.scale && previous.isFan === temperature.isFan;

    if (repeatsScale && isLowerBound(previous, separator, text)) {
      const values = [...previous.values, ...temperature.values];
      group?.splice(-1, 1, { ...previous, values, endIndex: temperature.endIndex });
    } else if (group !== undefined && !repeatsScale && GROUP_SEPARATOR_PATTERN.test(separator)) {
      group.push(temperature);
    } else {
      groups.push([temperature]);
    }
  }
  return groups;
}

/** Includes the bracket that closes "200°C (180°C fan)", so that the hint follows the whole setting. */
function findGroupEndIndex(group: TemperatureGroup, text: string): number {
  const { endIndex } = group.at(-1) ?? group[0];
  const groupText = text.slice(group[0].startIndex, endIndex);
  const hasOpenBracket = groupText.lastIndexOf('(') > groupText.lastIndexOf(')');
  return hasOpenBracket && text[endIndex] === ')' ? endIndex + 1 : endIndex;
}

/** Splits a step after each temperature that needs equivalents. The segments' `text` values concatenate to `text`. */
export function annotateTemperatures(text: string): StepSegment[] {
  const temperatures = findTemperatures(text);
  const segments: StepSegment[] = [];
  let startIndex = 0;
  for (const group of groupTemperatures(temperatures, text)) {
    const hint = createHint(group, temperatures, text);
    if (hint === null) continue;
    const endIndex = findGroupEndIndex(group, text);
    segments.push({ text: text.slice(startIndex, endIndex), hint });
    startIndex = endIndex;
  }
  if (startIndex < text.length) segments.push({ text: text.slice(startIndex), hint: null });
  return segments;
}
