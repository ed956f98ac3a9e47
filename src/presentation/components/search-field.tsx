import type { ReactNode } from 'react';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Icon } from './icon';
import { TextField, type TextFieldProps } from './text-field';
import { Touchable } from './touchable';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { value, onChangeText } = props;
  const clearButton = (
    <Touchable label="Clear search" onPress={() => onChangeText('')} style={styles.clearButton}>
      <Icon name="close-circle" size={20} colour="textSecondary" />
    </Touchable>
  );

  return (
    <TextField
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      frameStyle={styles.frame}
      leading={<Icon name="search-outline" size={20} colour="textSecondary" />}
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colours) => ({
  frame: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, borderRadius: RADII.pill, borderColor: colours.surface },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
