import type { ReactNode } from 'react';

import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import type { ScreenProps } from '@/presentation/navigation/routes';

export function CookScreen({ navigation }: ScreenProps<'Cook'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Cook" onClose={() => navigation.goBack()} />
    </Screen>
  );
}
