import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { isEmptyRow, type RowForm } from '@/domain/editing/row-form';
import type { FormatOptions } from '@/domain/quantities/format-measurement';
import { AppText } from '@/presentation/components/app-text';
import { Badge } from '@/presentation/components/badge';
import { Icon } from '@/presentation/components/icon';
import { INGREDIENT_ROW_STYLES } from '@/presentation/components/ingredient-row-styles';
import { IngredientTexts } from '@/presentation/components/ingredient-texts';
import { QuantityChip } from '@/presentation/components/quantity-chip';
import { StepNumber } from '@/presentation/components/step-number';
import { Touchable } from '@/presentation/components/touchable';
import { useFormatOptions } from '@/presentation/hooks/use-format-options';
import { MIN_BUTTON_HEIGHT, SPACING } from '@/presentation/theme/metrics';

import { useFormUnitSystem } from '../form/form-hooks';
import { formatFormIngredient, formatFormMeasurement } from './format-ingredient-form';
import type { RowActions } from './use-row-editing';

/** Keeps a long row short enough to drag. */
const MAX_LINE_COUNT = 6;
const REVIEW_MESSAGE = 'Check this line';

interface RowSummaryProps {
  row: RowForm;
  stepNumber: number;
  isColoured: boolean;
  options: FormatOptions;
}

interface CollapsedRowProps extends Omit<RowSummaryProps, 'options'> {
  index: number;
  isLast: boolean;
  error: string | undefined;
  actions: RowActions;
  onDragStart: () => void;
}

function formatRowLabel(row: RowForm, stepNumber: number, options: FormatOptions): string {
  if (isEmptyRow(row)) return `Empty ${row.kind}`;
  if (row.kind === 'ingredient') return [formatFormIngredient(row, options), row.note].filter(Boolean).join(', ');
  return row.kind === 'step' ? `Step ${stepNumber}, ${row.text}` : `Heading, ${row.text}`;
}

export function CollapsedRow(props: CollapsedRowProps): ReactNode {
  const { row, index, stepNumber, isLast, isColoured, error, actions, onDragStart } = props;
  const options = useFormatOptions(useFormUnitSystem());
  const label = formatRowLabel(row, stepNumber, options);
  const moveActionProps = {
    accessibilityActions: [
      ...(index === 0 ? [] : [{ name: 'moveUp', label: 'Move up' }]),
      ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    ],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      if (nativeEvent.actionName === 'moveUp') actions.moveRow(index, index - 1);
      if (nativeEvent.actionName === 'moveDown') actions.moveRow(index, index + 1);
    },
  };

  return (
    <View style={styles.row}>
      <Touchable
        {...moveActionProps}
        label={[label, error, row.needsReview && REVIEW_MESSAGE].filter(Boolean).join('. ')}
        accessibilityHint="Edits this row"
        onPress={() => actions.expandRow(index, row.kind === 'ingredient' ? 'scroll' : 'focus')}
        onLongPress={onDragStart}
        style={styles.body}
      >
        <View style={styles.summary}>
          <RowSummary row={row} stepNumber={stepNumber} isColoured={isColoured} options={options} />
        </View>
        {error !== undefined && (
          <AppText variant="caption" colour="danger">
            {error}
          </AppText>
        )}
        {row.needsReview && (
          <View style={styles.summary}>
            <Badge variant="plus" text={REVIEW_MESSAGE} />
          </View>
        )}
      </Touchable>
      <Touchable {...moveActionProps} label={`Reorder row ${index + 1}`} onPressIn={onDragStart} style={styles.handle}>
        <Icon name="reorder-two-outline" colour="textSecondary" />
      </Touchable>
    </View>
  );
}

function RowSummary({ row, stepNumber, isColoured, options }: RowSummaryProps): ReactNode {
  if (isEmptyRow(row)) return <AppText colour="textSecondary">{formatRowLabel(row, stepNumber, options)}</AppText>;

  if (row.kind === 'ingredient') {
    const measurement = formatFormMeasurement(row, options);
    const isUnparsedLine = row.needsReview && measurement === '';
    return (
      <View style={INGREDIENT_ROW_STYLES.summary}>
        {!isUnparsedLine && <QuantityChip text={measurement} isOnColouredRow={isColoured} />}
        <IngredientTexts name={row.name} note={row.note} hint={null} />
      </View>
    );
  }

  if (row.kind === 'heading') {
    return (
      <AppText
        variant="label"
        colour={isColoured ? 'text' : 'accent'}
        numberOfLines={MAX_LINE_COUNT}
        style={styles.text}
      >
        {row.text}
      </AppText>
    );
  }

  return (
    <>
      <StepNumber value={stepNumber} />
      <AppText numberOfLines={MAX_LINE_COUNT} style={styles.text}>
        {row.text}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_BUTTON_HEIGHT,
    paddingLeft: INGREDIENT_ROW_STYLES.row.paddingHorizontal,
    paddingVertical: 10,
  },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, paddingTop: 2 },
  handle: { alignItems: 'center', justifyContent: 'center' },
});
