import type { FormatOptions } from '@/domain/quantities/format-measurement';
import type { UnitSystem } from '@/domain/quantities/units';

import { useSettingsStore } from '../app-context';

export function useFormatOptions(unitSystem: UnitSystem): FormatOptions {
  const showFractions = useSettingsStore((state) => state.settings.showFractions);
  return { showFractions, unitSystem };
}
