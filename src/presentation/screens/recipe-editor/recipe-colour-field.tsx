import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ROW_COLOUR_NAMES } from '@/domain/recipes/row-colours';
import { AppText } from '@/presentation/components/app-text';
import { Button } from '@/presentation/components/button';
import { CardSegment } from '@/presentation/components/card-segment';
import { Icon } from '@/presentation/components/icon';
import { INGREDIENT_ROW_STYLES } from '@/presentation/components/ingredient-row-styles';
import { Touchable } from '@/presentation/components/touchable';

import { ColourPalette } from './colour-palette';
import { useRecipeForm } from './form/form-hooks';

const LABEL = 'Recipe colour';

export function RecipeColourField(): ReactNode {
  const { control } = useRecipeForm();
  const { value, onChange } = useController({ control, name: 'rowColourDefault' }).field;
  const [isExpanded, setIsExpanded] = useState(false);
  const colourName = value === null ? 'None' : ROW_COLOUR_NAMES[value];

  return (
    <CardSegment isFirst isLast colour={value}>
      <Touchable
        label={`${LABEL}, ${colourName}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={INGREDIENT_ROW_STYLES.row}
      >
        <AppText style={styles.label}>{LABEL}</AppText>
        <AppText colour="textSecondary">{colourName}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} colour="textSecondary" />
      </Touchable>
      {isExpanded && <ColourPalette label={LABEL} value={value} onChange={onChange} />}
      {isExpanded && (
        <Button
          variant="text"
          label="No recipe colour"
          isCompact
          isDisabled={value === null}
          onPress={() => onChange(null)}
        />
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
