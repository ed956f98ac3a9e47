import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Settings } from '@/application/settings/settings-store';
import { createAmount } from '@/domain/quantities/amount';
import { formatMeasurement } from '@/domain/quantities/format-measurement';
import { useSettingsStore } from '@/presentation/app-context';
import { Divider } from '@/presentation/components/card';
import { IconRow } from '@/presentation/components/icon-row';
import { SegmentedControl, type SegmentOption } from '@/presentation/components/segmented-control';
import { SwitchRow } from '@/presentation/components/switch-row';
import { useToast } from '@/presentation/components/toast';
import { UNIT_SYSTEM_OPTIONS } from '@/presentation/components/unit-system-options';
import { STORAGE_ERROR_MESSAGES } from '@/presentation/messages/storage-errors';
import { SPACING } from '@/presentation/theme/metrics';

import { SettingsSection } from './settings-section';

const THEME_OPTIONS: SegmentOption<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SAMPLE_AMOUNTS = [createAmount(1.5, 'us_cup'), createAmount(0.25, 'us_tsp')];

function formatFractionSample(showFractions: boolean): string {
  const measurements = SAMPLE_AMOUNTS.map((amount) => formatMeasurement(amount, { showFractions, unitSystem: 'us' }));
  return `Like ${measurements.join(' and ')}`;
}

export function PreferenceSections(): ReactNode {
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showToast = useToast();

  async function saveSettings(changes: Partial<Settings>): Promise<void> {
    const result = await updateSettings(changes);
    if (!result.ok) showToast({ message: STORAGE_ERROR_MESSAGES[result.error], isError: true });
  }

  return (
    <>
      <SettingsSection title="Appearance">
        <IconRow icon="contrast-outline" title="Theme" />
        <View style={styles.control}>
          <SegmentedControl
            isOnCard
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => void saveSettings({ theme })}
          />
        </View>
      </SettingsSection>
      <SettingsSection title="Measures">
        <IconRow icon="beaker-outline" title="Default unit system" description="For new recipes" />
        <View style={styles.control}>
          <SegmentedControl
            isOnCard
            label="Default unit system"
            options={UNIT_SYSTEM_OPTIONS}
            value={settings.defaultUnitSystem}
            onChange={(defaultUnitSystem) => void saveSettings({ defaultUnitSystem })}
          />
        </View>
        <Divider />
        <SwitchRow
          label="Show fractions"
          description={formatFractionSample(settings.showFractions)}
          icon="pie-chart-outline"
          value={settings.showFractions}
          onChange={(showFractions) => void saveSettings({ showFractions })}
        />
      </SettingsSection>
    </>
  );
}

const styles = StyleSheet.create({ control: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md } });
