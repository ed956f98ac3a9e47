import type { UnitChoice } from '@/domain/editing/unit-choices';
import { formatUnitLabel } from '@/domain/quantities/format-measurement';
import { SIZE_LABELS, type UnitSystem } from '@/domain/quantities/units';

/** Formats size and unit, for example "US cup" or "large". Empty for a plain count. */
export function formatUnitChoice({ unit, size }: UnitChoice, unitSystem: UnitSystem): string {
  return `${size === null ? '' : SIZE_LABELS[size]} ${formatUnitLabel(unit, 1, unitSystem)}`.trim();
}
