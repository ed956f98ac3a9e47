import type { Amount } from '../quantities/amount';
import {
  isMeasuredUnit,
  SIZES,
  UNIT_CODES,
  type UnitCode,
  UNITS_BY_SYSTEM,
  type UnitSystem,
} from '../quantities/units';

export type UnitChoice = Pick<Amount, 'unit' | 'size'>;

export interface UnitChoiceGroup {
  kind: UnitSystem | 'sizes' | 'namedCounts';
  choices: UnitChoice[];
}

const OTHER_SYSTEMS: Record<UnitSystem, UnitSystem[]> = {
  uk: ['metric', 'us'],
  us: ['metric', 'uk'],
  metric: ['uk', 'us'],
};

/** Lists every unit once, starting with those of `unitSystem`. */
export function listUnitChoiceGroups(unitSystem: UnitSystem): UnitChoiceGroup[] {
  const listedUnits = new Set<UnitCode>(['count']);

  function createGroup(kind: UnitChoiceGroup['kind'], units: readonly UnitCode[]): UnitChoiceGroup {
    const newUnits = units.filter((unit) => !listedUnits.has(unit));
    for (const unit of newUnits) listedUnits.add(unit);
    return { kind, choices: newUnits.map((unit) => ({ unit, size: null })) };
  }

  const countUnits = UNIT_CODES.filter((unit) => !isMeasuredUnit(unit));
  return [
    createGroup(unitSystem, UNITS_BY_SYSTEM[unitSystem]),
    { kind: 'sizes', choices: [null, ...SIZES].map((size) => ({ unit: 'count', size })) },
    createGroup('namedCounts', countUnits),
    ...OTHER_SYSTEMS[unitSystem].map((system) => createGroup(system, UNITS_BY_SYSTEM[system])),
  ];
}
