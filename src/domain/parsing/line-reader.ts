import { type Measurement, scanMeasurements } from './scan-measurements';
import { DIGIT } from './vocabulary';

/** A number, and the few words after it that can complete a measurement: "1 1/2 to 2 fluid ounces". */
const CANDIDATE_PATTERN = new RegExp(
  String.raw`^\.?${DIGIT}(?:${DIGIT}|[ .,/⁄–—-]|to |or )*(?:(?:fl|fluid|tea|table|dessert)\b[. -]*)?[a-zà-ÿ]+\.?`,
  'i',
);

/** Consumes a normalised line from left to right. Assign an earlier `remainder` to backtrack. */
export class LineReader {
  remainder: string;

  constructor(text: string) {
    this.remainder = text;
  }

  /** Consumes a match of `pattern`, which must start with ^. Returns its first group, or else the whole match. */
  read(pattern: RegExp): string | null {
    const match = pattern.exec(this.remainder);
    if (match === null) return null;
    this.advance(match[0].length);
    return match[1] ?? match[0];
  }

  peekMeasurement(): Measurement | null {
    const candidate = CANDIDATE_PATTERN.exec(this.remainder)?.[0];
    const measurement = candidate === undefined ? undefined : scanMeasurements(candidate)[0];
    if (measurement?.startIndex !== 0) return null;
    // The "T" of "4 T-bone steaks" is not a tablespoon.
    const startsLongerWord = !measurement.isLength && /^[-'’&][a-z]/i.test(this.remainder.slice(measurement.endIndex));
    return startsLongerWord ? null : measurement;
  }

  readMeasurement(): Measurement | null {
    const measurement = this.peekMeasurement();
    if (measurement !== null) this.advance(measurement.endIndex);
    return measurement;
  }

  /** Runs `operation`, and backtracks when it returns null. */
  tryRead<Value>(operation: () => Value | null): Value | null {
    const { remainder } = this;
    const value = operation();
    if (value === null) this.remainder = remainder;
    return value;
  }

  /** Returns what has been consumed since `remainder` was `earlierRemainder`. */
  getTextSince(earlierRemainder: string): string {
    return earlierRemainder.slice(0, earlierRemainder.length - this.remainder.length).trim();
  }

  private advance(length: number): void {
    this.remainder = this.remainder.slice(length).trimStart();
  }
}
