import { scanMeasurements } from './scan-measurements';

/** Lists the weights and volumes in a step or note, as written and in order. */
export function findMeasurements(text: string): string[] {
  return scanMeasurements(text)
    .filter((measurement) => !measurement.isLength)
    .map((measurement) => measurement.text.replace(/\.$/, ''));
}
