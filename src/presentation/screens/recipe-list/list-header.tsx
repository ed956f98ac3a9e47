import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPlus } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { IconButton } from '@/presentation/components/icon-button';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { useAppNavigation } from '@/presentation/navigation/routes';
import { SPACING } from '@/presentation/theme/metrics';

import { ImportButton } from '../import/import-button';

/** `children` is the search field: beside the title when wide, otherwise under it. */
export function ListHeader({ children }: PropsWithChildren): ReactNode {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const hasPlus = useHasPlus();

  return (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="captionBold" colour="accent">
            {hasPlus ? 'Pottle Plus' : 'Pottle'}
          </AppText>
          <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4}>
            Recipes
          </AppText>
        </View>
        {isWide && <View style={styles.wideSearch}>{children}</View>}
        <ImportButton />
        <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      {!isWide && children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  wideHeader: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  wideSearch: { width: 340 },
});
