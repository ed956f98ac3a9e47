import type { ReactNode } from 'react';

import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import type { ScreenProps } from '@/presentation/navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" onClose={() => navigation.goBack()} />
    </Screen>
  );
}
