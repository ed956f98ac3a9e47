import type { ReactNode } from 'react';

import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import type { ScreenProps } from '@/presentation/navigation/routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Import" onClose={() => navigation.goBack()} />
    </Screen>
  );
}
