import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './app-text';
import { COLUMN_STYLE } from './column-style';
import { IconButton } from './icon-button';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, for example a Back button or an image. */
  leading?: ReactNode;
  /** Spans a multi-column screen instead of the centred column. */
  isFullWidth?: boolean;
  /** Shows a Close button after the title. */
  onClose?: () => void;
}

/** The title row of a screen or sheet. */
export function ScreenHeader({ title, subtitle, leading, isFullWidth, onClose }: ScreenHeaderProps): ReactNode {
  return (
    <View style={[styles.header, isFullWidth && styles.fullWidth]}>
      {leading}
      <View style={styles.titles}>
        <AppText variant="subtitle" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" colour="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN_STYLE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  fullWidth: { maxWidth: '100%' },
  titles: { flex: 1 },
});
