import { StyleSheet } from 'react-native';

import { SPACING } from '@/presentation/theme/metrics';

/** The wide layout's two columns, shared by the header and the bands so that they align. */
export const TWO_COLUMN_STYLES = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  left: { width: '42%' },
  right: { flex: 1 },
});
