import type { ReactNode } from 'react';

import { IconButton } from '@/presentation/components/icon-button';
import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import { ScreenScrollView } from '@/presentation/components/screen-scroll-view';
import type { ScreenProps } from '@/presentation/navigation/routes';

import { AboutSection } from './about-section';
import { ExamplesSection } from './examples-section';
import { PreferenceSections } from './preference-sections';
import { PurchaseCard } from './purchase-card';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader
        title="Settings"
        leading={<IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
      />
      <ScreenScrollView>
        <PurchaseCard />
        <PreferenceSections />
        <ExamplesSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
