export const UNIT_SYSTEMS = ['uk', 'us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = { uk: 'UK', us: 'US', metric: 'Metric' };

export const SIZES = ['small', 'medium', 'large', 'xlarge'] as const;
export type Size = (typeof SIZES)[number];

export const SIZE_LABELS: Record<Size, string> = {
  small: 'small',
  medium: 'medium',
  large: 'large',
  xlarge: 'extra large',
};

type Dimension = 'mass' | 'volume' | 'count' | 'pinch';

export interface Unit {
  /** Follows a value of 1 or less. Empty for a plain count. */
  label: string;
  pluralLabel: string;
  /** Unabbreviated plural, for pickers and screen readers. */
  name: string;
  dimension: Dimension;
  system: UnitSystem | 'any';
  /** Grams for mass, millilitres for volume and pinch, 1 for counts. */
  toBase: number;
}

type UnitLabels = [name: string, label: string, pluralLabel?: string];

function defineUnit(dimension: Dimension, system: Unit['system'], toBase: number, labels: UnitLabels): Unit {
  const [name, label, pluralLabel = label] = labels;
  return { label, pluralLabel, name, dimension, system, toBase };
}

function defineNamedCount(label: string, pluralLabel: string): Unit {
  return defineUnit('count', 'any', 1, [pluralLabel, label, pluralLabel]);
}

export const UNITS = {
  g: defineUnit('mass', 'metric', 1, ['grams', 'g']),
  kg: defineUnit('mass', 'metric', 1000, ['kilograms', 'kg']),
  oz: defineUnit('mass', 'any', 28.3495, ['ounces', 'oz']),
  lb: defineUnit('mass', 'any', 453.592, ['pounds', 'lb']),
  ml: defineUnit('volume', 'metric', 1, ['millilitres', 'ml']),
  l: defineUnit('volume', 'metric', 1000, ['litres', 'l']),
  tsp: defineUnit('volume', 'metric', 5, ['teaspoons', 'tsp']),
  tbsp: defineUnit('volume', 'metric', 15, ['tablespoons', 'tbsp']),
  uk_fl_oz: defineUnit('volume', 'uk', 28.4131, ['fluid ounces', 'fl oz']),
  uk_pint: defineUnit('volume', 'uk', 568.261, ['pints', 'pint', 'pints']),
  us_tsp: defineUnit('volume', 'us', 4.929, ['teaspoons', 'tsp']),
  us_tbsp: defineUnit('volume', 'us', 14.787, ['tablespoons', 'tbsp']),
  us_fl_oz: defineUnit('volume', 'us', 29.5735, ['fluid ounces', 'fl oz']),
  us_cup: defineUnit('volume', 'us', 236.588, ['cups', 'cup', 'cups']),
  us_pint: defineUnit('volume', 'us', 473.176, ['pints', 'pint', 'pints']),
  us_quart: defineUnit('volume', 'us', 946.352, ['quarts', 'quart', 'quarts']),
  pinch: defineUnit('pinch', 'any', 5 / 16, ['pinches', 'pinch', 'pinches']),
  count: defineUnit('count', 'any', 1, ['items', '']),
  clove: defineNamedCount('clove', 'cloves'),
  tin: defineNamedCount('tin', 'tins'),
  can: defineNamedCount('can', 'cans'),
  slice: defineNamedCount('slice', 'slices'),
  sprig: defineNamedCount('sprig', 'sprigs'),
  bunch: defineNamedCount('bunch', 'bunches'),
  stick: defineNamedCount('stick', 'sticks'),
  dash: defineNamedCount('dash', 'dashes'),
  handful: defineNamedCount('handful', 'handfuls'),
} satisfies Record<string, Unit>;

export type UnitCode = keyof typeof UNITS;

export const UNIT_CODES = Object.keys(UNITS) as UnitCode[];

/** The mass and volume units that each system's cooks use, most common first. UK spoons are the metric spoons. */
export const UNITS_BY_SYSTEM: Record<UnitSystem, readonly UnitCode[]> = {
  uk: ['oz', 'lb', 'tbsp', 'tsp', 'uk_fl_oz', 'uk_pint'],
  us: ['us_cup', 'us_tbsp', 'us_tsp', 'oz', 'lb', 'us_fl_oz', 'us_pint', 'us_quart'],
  metric: ['g', 'kg', 'ml', 'l', 'tbsp', 'tsp'],
};

/** True for mass and volume, which convert and scale without rounding. */
export function isMeasuredUnit(unit: UnitCode): boolean {
  const { dimension } = UNITS[unit];
  return dimension === 'mass' || dimension === 'volume';
}
