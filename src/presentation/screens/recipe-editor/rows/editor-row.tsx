import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import Animated, { FadeOut } from 'react-native-reanimated';

import type { RecipeForm } from '@/domain/editing/recipe-form';
import { CardSegment } from '@/presentation/components/card-segment';
import { FADE_DURATION_MS, RADII, SHADOWS } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import { FadeInView } from '../fade-in-view';
import { useRowError, useRowForm } from '../form/form-hooks';
import { CollapsedRow } from './collapsed-row';
import { ExpandedRow } from './expanded-row';
import type { ActivePicker } from './use-ingredient-entry';
import type { ActiveRow, RowActions, EditorListItem } from './use-row-editing';

// Reanimated skips it under Reduce Motion.
const EXITING = FadeOut.duration(FADE_DURATION_MS);

interface EditorRowProps extends Omit<EditorListItem, 'key'> {
  /** Null for a collapsed row. */
  activeRow: ActiveRow | null;
  isDragging: boolean;
  actions: RowActions;
  onDragStart: () => void;
  onShowPicker: (picker: ActivePicker) => void;
}

export const EditorRow = memo(function EditorRow(props: EditorRowProps): ReactNode {
  const { index, stepNumber, isLast, activeRow, isDragging, actions, onDragStart, onShowPicker } = props;
  const styles = useStyles();
  const row = useRowForm(index);
  const error = useRowError(index);
  const recipeColour = useWatch<RecipeForm, 'rowColourDefault'>({ name: 'rowColourDefault' });
  const colour = row.colour ?? recipeColour;
  const rowProps = { row, index, stepNumber, error, actions };

  return (
    // A row is expanded when it is added or deleted. Collapsed rows mount and unmount by scrolling, without animation.
    <Animated.View exiting={activeRow ? EXITING : undefined} style={isDragging && styles.dragging}>
      <CardSegment isFirst={index === 0 || isDragging} isLast={isLast || isDragging} colour={colour}>
        {activeRow ? (
          <FadeInView>
            <ExpandedRow {...rowProps} pendingAction={activeRow.pendingAction} onShowPicker={onShowPicker} />
          </FadeInView>
        ) : (
          <CollapsedRow {...rowProps} isLast={isLast} isColoured={colour !== null} onDragStart={onDragStart} />
        )}
      </CardSegment>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colours) => ({
  dragging: {
    borderRadius: RADII.card,
    boxShadow: `0 0 0 1.5px ${colours.accent}, ${SHADOWS.floating}`,
    transform: [{ scale: 1.02 }],
  },
}));
