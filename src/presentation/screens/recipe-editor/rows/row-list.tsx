import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';

import { COLUMN_STYLE } from '@/presentation/components/column-style';
import { playHaptic } from '@/presentation/haptics';
import { SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import type { EditorScroll } from '../use-editor-scroll';
import { EditorRow } from './editor-row';
import { NoRowsCard, RowsLabel } from './rows-section';
import type { ActivePicker } from './use-ingredient-entry';
import type { RowEditing } from './use-row-editing';

const SCROLL_RETRY_INTERVAL_MS = 80;
const IDLE_RENDER_WINDOW = { maxToRenderPerBatch: 16, windowSize: 5 };
/** Reaches a distant row in fewer batches. */
const SEEK_RENDER_WINDOW = { maxToRenderPerBatch: 64, windowSize: 15 };
/** Leaves scrolling and the iOS back swipe to their own gesture recognisers. */
const DRAG_ACTIVATION_DISTANCE = 16;
const DROP_SPRING = { mass: 0.2, stiffness: 300, damping: 16, energyThreshold: 1e-4 };

interface RowListProps {
  /** Scrolls with the rows, above them. */
  header: ReactNode;
  rowEditing: RowEditing;
  scroll: EditorScroll;
  onShowPicker: (picker: ActivePicker) => void;
}

export function RowList({ header, rowEditing, scroll, onShowPicker }: RowListProps): ReactNode {
  const styles = useStyles();
  const { items, activeRow, activeIndex, actions } = rowEditing;
  const { listRef, headerRef, handleOffsetChange, handleViewportChange } = scroll;
  const dragValuesRef = useRef<Record<'touchTranslate' | 'activeIndexAnim', SharedValue<number>>>(null);
  const pendingIndex = activeRow?.pendingAction ? activeIndex : -1;

  // Rows vary in height, so the list reaches a distant row one rendered batch at a time. A mounted row clears its
  // pending action before the first interval ends.
  useEffect(() => {
    if (pendingIndex === -1) return undefined;
    const intervalId = setInterval(
      () => listRef.current?.scrollToIndex({ index: pendingIndex, animated: false }),
      SCROLL_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [listRef, pendingIndex]);

  function handleDragBegin(): void {
    // The list keeps the translation of an earlier pan, which would displace this row and stop a tap from dropping it.
    dragValuesRef.current?.touchTranslate.set(0);
    playHaptic('impact');
  }

  function handleDragEnd(fromIndex: number, toIndex: number): void {
    // The list clears its active index only when the order changes, and would keep auto-scrolling to this row.
    if (fromIndex === toIndex) dragValuesRef.current?.activeIndexAnim.set(-1);
    // The list can report one drop twice, the second time with the cleared index.
    else if (fromIndex >= 0) actions.moveRow(fromIndex, toIndex);
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={({ item, drag, isActive }) => (
        <EditorRow
          index={item.index}
          stepNumber={item.stepNumber}
          isLast={item.isLast}
          activeRow={item.key === activeRow?.key ? activeRow : null}
          isDragging={isActive}
          actions={actions}
          onDragStart={drag}
          onShowPicker={onShowPicker}
        />
      )}
      ListHeaderComponent={
        <View ref={headerRef} collapsable={false}>
          {header}
          <RowsLabel />
        </View>
      }
      ListEmptyComponent={NoRowsCard}
      initialNumToRender={12}
      {...(pendingIndex === -1 ? IDLE_RENDER_WINDOW : SEEK_RENDER_WINDOW)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.container}
      style={styles.list}
      contentContainerStyle={styles.content}
      onAnimValInit={(dragValues) => {
        dragValuesRef.current = dragValues;
      }}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => playHaptic('selection')}
      onDragEnd={({ from, to }) => handleDragEnd(from, to)}
      onScrollOffsetChange={handleOffsetChange}
      onContainerLayout={({ layout }) => handleViewportChange(layout.height)}
      onScrollToIndexFailed={() => listRef.current?.scrollToEnd({ animated: false })}
    />
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { flex: 1, borderTopWidth: 1, borderColor: colours.divider },
  list: { flex: 1 },
  content: { ...COLUMN_STYLE, paddingBottom: SPACING.lg },
}));
