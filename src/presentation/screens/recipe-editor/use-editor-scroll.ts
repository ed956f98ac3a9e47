import { type RefObject, useRef } from 'react';
import type { TextInput, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/presentation/theme/metrics';

import { computeRevealOffset, type VerticalSpan } from './compute-reveal-offset';
import type { EditorListItem } from './rows/use-row-editing';

const ERROR_MESSAGE_HEIGHT = 32;

export interface EditorScroll {
  listRef: RefObject<FlatList<EditorListItem> | null>;
  /** The list header, whose top edge is scroll offset 0. */
  headerRef: RefObject<View | null>;
  handleOffsetChange: (offset: number) => void;
  handleViewportChange: (height: number) => void;
  revealInput: (input: TextInput | null) => void;
  revealRow: (row: View | null) => void;
}

function measureSpan(view: View | TextInput): Promise<VerticalSpan> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/**
 * Keeps the focused input inside the list, which `Screen` shrinks to the area above the keyboard. The list cannot use
 * `KeyboardAwareScrollView`, because gesture-handler's FlatList overrides `renderScrollComponent`.
 */
export function useEditorScroll(): EditorScroll {
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlatList<EditorListItem>>(null);
  const headerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const rowRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  async function scrollToTargets(isRowRequested: boolean): Promise<void> {
    const focusedInput = inputRef.current?.isFocused() ? inputRef.current : null;
    const views = [headerRef.current, rowRef.current, focusedInput];
    const [header, row, input] = await Promise.all(views.map(async (view) => view && (await measureSpan(view))));
    if (!header) return;

    const spans: VerticalSpan[] = [];
    const isInputInRow = row && input && input.top >= row.top && input.bottom <= row.bottom;
    if (row && (isRowRequested || isInputInRow)) spans.push(row);
    if (input) spans.push({ top: input.top, bottom: input.bottom + ERROR_MESSAGE_HEIGHT });
    const contentSpans = spans.map(({ top, bottom }) => ({
      top: top - header.top - SPACING.md,
      bottom: bottom - header.top + SPACING.md,
    }));
    const offset = computeRevealOffset(viewportRef.current, contentSpans);
    if (offset !== viewportRef.current.offset) listRef.current?.scrollToOffset({ offset, animated: isAnimated });
  }

  /** Waits one frame, so that the native scroll view has its new size and content. */
  function scheduleScroll(isRowRequested: boolean): void {
    requestAnimationFrame(() => void scrollToTargets(isRowRequested));
  }

  return {
    listRef,
    headerRef,
    handleOffsetChange: (offset) => {
      viewportRef.current.offset = offset;
    },
    handleViewportChange: (height) => {
      if (height < viewportRef.current.height) scheduleScroll(false);
      viewportRef.current.height = height;
    },
    revealInput: (input) => {
      inputRef.current = input;
      scheduleScroll(false);
    },
    revealRow: (row) => {
      rowRef.current = row;
      scheduleScroll(true);
    },
  };
}
