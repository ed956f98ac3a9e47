import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/presentation/components/footer';
import { IconButton } from '@/presentation/components/icon-button';
import { PLUS_GRADIENT_COLOURS } from '@/presentation/components/plus-gradient';
import { PurchaseNotice } from '@/presentation/components/purchase-notice';
import { Screen } from '@/presentation/components/screen';
import type { ScreenProps } from '@/presentation/navigation/routes';
import { SPACING } from '@/presentation/theme/metrics';

import { BenefitList } from './benefit-list';
import { PurchaseActions } from './purchase-actions';
import { UpgradeHero } from './upgrade-hero';

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen extendsUnderStatusBar hasDarkHeader>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <View style={[styles.closeButton, { top: insets.top + SPACING.sm, right: insets.right + SPACING.lg }]}>
        <IconButton icon="close" label="Close" variant="overlay" onPress={() => navigation.goBack()} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <UpgradeHero reason={route.params.reason} />
        <BenefitList />
      </ScrollView>
      <Footer>
        <PurchaseNotice />
        <PurchaseActions onContinue={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: PLUS_GRADIENT_COLOURS[0] },
  closeButton: { position: 'absolute', zIndex: 1 },
  content: { flexGrow: 1, paddingBottom: SPACING.xl },
});
