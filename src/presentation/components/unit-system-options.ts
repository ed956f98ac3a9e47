import { UNIT_SYSTEM_LABELS, UNIT_SYSTEMS, type UnitSystem } from '@/domain/quantities/units';

import type { SegmentOption } from './segmented-control';

export const UNIT_SYSTEM_OPTIONS: readonly SegmentOption<UnitSystem>[] = UNIT_SYSTEMS.map((value) => ({
  value,
  label: UNIT_SYSTEM_LABELS[value],
}));
