import { findTemperatures } from './find-temperatures';
import { type Measurement, scanMeasurements } from './scan-measurements';

/** Lists the weights and volumes in a step or note, as written and in order. */
export function findMeasurements(text: string): string[] {
  const temperatures = findTemperatures(text);
  // "180 C" also reads as 180 cups.
  const isTemperature = ({ startIndex, endIndex }: Measurement): boolean =>
    temperatures.some((temperature) => temperature.startIndex < endIndex && startIndex < temperature.endIndex);

  return scanMeasurements(text)
    .filter((measurement) => !measurement.isLength && !isTemperature(measurement))
    .map((measurement) => measurement.text.replace(/\.$/, ''));
}
