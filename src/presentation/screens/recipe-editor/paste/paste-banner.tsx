import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/presentation/components/app-text';
import { Card } from '@/presentation/components/card';
import { Icon } from '@/presentation/components/icon';
import { Illustration } from '@/presentation/components/illustration';
import { INGREDIENT_ROW_STYLES } from '@/presentation/components/ingredient-row-styles';
import { Touchable } from '@/presentation/components/touchable';
import { SPACING } from '@/presentation/theme/metrics';

export function PasteBanner({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable label="Paste a recipe" onPress={onPress} style={[INGREDIENT_ROW_STYLES.row, styles.button]}>
        <Illustration name="clipboard" size={36} />
        <View style={styles.texts}>
          <AppText variant="bodyBold" colour="accent">
            Paste a recipe
          </AppText>
          <AppText variant="caption" colour="textSecondary">
            From a website, a note or a message
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} colour="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  button: { paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
