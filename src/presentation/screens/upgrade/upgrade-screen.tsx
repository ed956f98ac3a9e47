import type { ReactNode } from 'react';

import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import type { ScreenProps } from '@/presentation/navigation/routes';

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Upgrade" onClose={() => navigation.goBack()} />
    </Screen>
  );
}
