import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AppText } from '@/presentation/components/app-text';
import { Divider } from '@/presentation/components/card';
import { IconRow } from '@/presentation/components/icon-row';

import { SettingsSection } from './settings-section';

const PRIVACY_STATEMENT =
  'Pottle collects no data. Your recipes and photos stay on this device and in its backups, unless you share them.';

const CREDITS = [
  'Food data: USDA SR28',
  'Illustrations: Fluent Emoji by Microsoft (MIT)',
  'Typeface: Plus Jakarta Sans (OFL)',
  'Icons: Ionicons (MIT)',
];

export function AboutSection(): ReactNode {
  return (
    <SettingsSection title="About">
      <IconRow
        icon="information-circle-outline"
        title="Version"
        trailing={<AppText colour="textSecondary">{Constants.expoConfig?.version}</AppText>}
      />
      <Divider />
      <IconRow icon="lock-closed-outline" title="Privacy" description={PRIVACY_STATEMENT} />
      <Divider />
      <IconRow icon="heart-outline" title="Credits" description={CREDITS.join('\n')} />
    </SettingsSection>
  );
}
