import type { UnitCode, UnitSystem } from '../quantities/units';
import { createAlternation } from './vocabulary';

const METRIC_UNITS = new Set<UnitCode>(['g', 'kg', 'ml', 'l']);
const IMPERIAL_UNITS = new Set<UnitCode>([
  'oz',
  'lb',
  'uk_fl_oz',
  'uk_pint',
  'us_fl_oz',
  'us_pint',
  'us_quart',
  'us_cup',
]);

function createTermPattern(terms: string): RegExp {
  return new RegExp(String.raw`\b${createAlternation(terms)}s?\b`, 'g');
}

const US_TERM_PATTERN = createTermPattern(String.raw`
  cup quart sticks?_(?:of_)?(?:unsalted_)?butter all_purpose baking_soda cornstarch (?:powdered|confectioners?['’]?s?)_sugar
  heavy_cream half_and_half kosher_salt cilantro scallion green_onion zucchini eggplant arugula bell_pepper shrimp
  ground_(?:beef|pork|turkey) skillet broil(?:er)? plastic_wrap
`);
const UK_TERM_PATTERN = createTermPattern(String.raw`
  gas_(?:mark|\d) plain_flour self_raising (?:cast[eo]r|icing|demerara)_sugar bicarbonate cornflour golden_syrup treacle
  (?:double|single)_cream courgette aubergine spring_onion swede prawn rasher sultana (?:beef|lamb|pork)_mince
  minced_(?:beef|lamb|pork) tin tinned hob cling_?film greaseproof dessert_?spoon
`);

/** Positive for American wording, negative for British. */
function scoreDialect(text: string): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const termScore = countMatches(US_TERM_PATTERN) - countMatches(UK_TERM_PATTERN);
  if (termScore !== 0) return termScore;

  const firstScale = /\d\d\s?(?:[°º]|degrees)?\s?([cf])(?:elsius|ahrenheit)?\b/.exec(text)?.[1];
  if (firstScale === undefined) return 0;
  return firstScale === 'f' ? 1 : -1;
}

/** Infers a recipe's system from the `units` of its ingredients, then from the wording of its `text`. */
export function inferUnitSystem(units: UnitCode[], text: string, defaultUnitSystem: UnitSystem): UnitSystem {
  const metricCount = units.filter((unit) => METRIC_UNITS.has(unit)).length;
  const imperialCount = units.filter((unit) => IMPERIAL_UNITS.has(unit)).length;
  if (metricCount > 0 && metricCount >= imperialCount) return 'metric';
  // Cups imply US, unless `units` also has a pint or fluid ounce, whose size depends on the result.
  if (units.includes('us_cup') && !units.some((unit) => /pint|fl_oz/.test(unit))) return 'us';

  const dialectScore = scoreDialect(text.toLowerCase());
  if (dialectScore > 0 || (dialectScore === 0 && defaultUnitSystem === 'us')) return 'us';
  if (imperialCount > 0) return 'uk';
  return defaultUnitSystem === 'us' ? 'metric' : defaultUnitSystem;
}
