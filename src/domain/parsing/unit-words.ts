import { type UnitOfMeasure, type UnitOfMeasureDefinitions, unitsOfMeasure } from 'parse-ingredient';

import type { UnitCode, UnitSystem } from '../quantities/units';

/** A written unit is `factor` of the app's `unit`. */
interface UnitEquivalent {
  unit: UnitCode;
  factor: number;
}

interface UnitMapping {
  uk: UnitEquivalent;
  us: UnitEquivalent;
  /** Spellings that parse-ingredient lacks. */
  spellings: string[];
}

function mapUnit(ukUnit: UnitCode, usUnit: UnitCode, spellings: string[] = [], factor = 1): UnitMapping {
  return { uk: { unit: ukUnit, factor }, us: { unit: usUnit, factor }, spellings };
}

/** Weights and volumes, keyed by parse-ingredient's unit id. */
const MEASURED_UNITS: Record<string, UnitMapping> = {
  milligram: mapUnit('g', 'g', [], 0.001),
  gram: mapUnit('g', 'g', ['gr', 'grs', 'gm', 'gms', 'gramme', 'grammes']),
  kilogram: mapUnit('kg', 'kg', ['kgs', 'kilo', 'kilos', 'kilogramme', 'kilogrammes']),
  ounce: mapUnit('oz', 'oz', ['ozs']),
  pound: mapUnit('lb', 'lb'),
  milliliter: mapUnit('ml', 'ml', ['mls', 'cc', 'millilitre', 'millilitres']),
  centiliter: mapUnit('ml', 'ml', ['cl', 'centilitre', 'centilitres'], 10),
  deciliter: mapUnit('ml', 'ml', ['decilitre', 'decilitres'], 100),
  liter: mapUnit('l', 'l', ['lt', 'ltr', 'ltrs', 'litre', 'litres']),
  teaspoon: mapUnit('tsp', 'us_tsp', ['ts', 'tsps', 'tspn', 'teasp', 'tea spoon', 'tea spoons', 'teaspoonfuls']),
  dessertspoon: mapUnit('tsp', 'us_tsp', ['dsp', 'dstspn', 'dessert spoon', 'dessert spoons', 'dessertspoonful'], 2),
  tablespoon: mapUnit('tbsp', 'us_tbsp', [
    ...['tb', 'tbs', 'tbl', 'tbls', 'tblsp', 'tbsps', 'tbspn'],
    ...['table spoon', 'table spoons', 'tablespoonfuls'],
  ]),
  'fluid ounce': mapUnit('uk_fl_oz', 'us_fl_oz', ['fl. oz', 'fl.oz']),
  cup: mapUnit('us_cup', 'us_cup', ['cupful', 'cupfuls']),
  pint: mapUnit('uk_pint', 'us_pint', ['pts']),
  quart: { uk: { unit: 'uk_pint', factor: 2 }, us: { unit: 'us_quart', factor: 1 }, spellings: [] },
  gallon: { uk: { unit: 'uk_pint', factor: 8 }, us: { unit: 'us_quart', factor: 4 }, spellings: [] },
};

function extendDefinition(unitId: string, spellings: string[]): UnitOfMeasure {
  // parse-ingredient scans only for units that have a `conversionFactor`. Its value is never used here.
  const definition = unitsOfMeasure[unitId] ?? {
    short: unitId,
    plural: `${unitId}s`,
    type: 'volume',
    conversionFactor: 1,
  };
  return { ...definition, alternates: [...(definition.alternates ?? []), ...spellings] };
}

export const MEASURED_UNIT_DEFINITIONS: UnitOfMeasureDefinitions = Object.fromEntries(
  Object.entries(MEASURED_UNITS).map(([unitId, { spellings }]) => [unitId, extendDefinition(unitId, spellings)]),
);

/** Returns null when `unitId` is not a weight or volume. Metric recipes use the UK's spoons and pints. */
export function findUnitEquivalent(unitId: string, unitSystem: UnitSystem): UnitEquivalent | null {
  return MEASURED_UNITS[unitId]?.[unitSystem === 'us' ? 'us' : 'uk'] ?? null;
}
