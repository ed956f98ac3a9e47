import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RowBand, RowGroup } from '@/domain/recipes/group-rows';
import { flattenGroups } from '@/presentation/components/flatten-groups';
import { SPACING } from '@/presentation/theme/metrics';

import { TWO_COLUMN_STYLES } from './two-column-styles';
import { RowItem, type RowItemProps } from './row-item';

export function BandItem({ band, ...rowProps }: Omit<RowItemProps, 'item'> & { band: RowBand }): ReactNode {
  const { key, heading, ingredientGroups, stepGroups } = band;

  function renderGroups(groups: RowGroup[]): ReactNode {
    return flattenGroups(groups).map((item) => <RowItem key={item.key} item={item} {...rowProps} />);
  }

  return (
    <View style={{ paddingBottom: SPACING.sm }}>
      {heading && <RowItem item={{ key, kind: 'heading', heading }} {...rowProps} />}
      <View testID="band-columns" style={TWO_COLUMN_STYLES.columns}>
        {ingredientGroups.length > 0 && (
          <View
            testID="ingredient-column"
            style={stepGroups.length > 0 ? TWO_COLUMN_STYLES.left : TWO_COLUMN_STYLES.right}
          >
            {renderGroups(ingredientGroups)}
          </View>
        )}
        {stepGroups.length > 0 && (
          <View testID="method-column" style={TWO_COLUMN_STYLES.right}>
            {renderGroups(stepGroups)}
          </View>
        )}
      </View>
    </View>
  );
}
