import type { ViewStyle } from 'react-native';

import { MAX_COLUMN_WIDTH, SPACING } from '../theme/metrics';

/** A single content column with the page gutter, centred on wide windows. */
export const COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  paddingHorizontal: SPACING.lg,
} satisfies ViewStyle;
