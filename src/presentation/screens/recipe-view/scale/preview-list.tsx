import { FlashList } from '@shopify/flash-list';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Row } from '@/domain/recipes/row';
import { listUnscaledMentions, type UnscaledMention } from '@/domain/scaling/list-unscaled-mentions';
import { AppText } from '@/presentation/components/app-text';
import { CardSegment } from '@/presentation/components/card-segment';
import { FLASH_LIST_DEFAULTS } from '@/presentation/components/flash-list-defaults';
import { Notice } from '@/presentation/components/notice';
import { SectionLabel } from '@/presentation/components/section-label';
import { SPACING } from '@/presentation/theme/metrics';

import { PreviewRow } from './preview-row';

/** Clears the footer with the fraction keys, which sits between the list and the keyboard. */
const FOCUSED_FIELD_OFFSET = 80;

function PreviewScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...props} />;
}

interface PreviewSlots {
  /** The sheet's controls, which scroll with the preview. */
  controls: ReactNode;
  hasChanges: boolean;
}

/** Updates the header and footer without re-rendering the list, which would measure every row again. */
const PreviewSlotsContext = createContext<PreviewSlots>({ controls: null, hasChanges: false });

export function PreviewList({ rows, controls, hasChanges }: PreviewSlots & { rows: readonly Row[] }): ReactNode {
  return (
    <PreviewSlotsContext value={{ controls, hasChanges }}>
      <IngredientList rows={rows} />
    </PreviewSlotsContext>
  );
}

function ControlsSlot(): ReactNode {
  return useContext(PreviewSlotsContext).controls;
}

function IngredientList({ rows }: { rows: readonly Row[] }): ReactNode {
  // The list measures its header only when it renders, so a new header height is passed as extraData.
  const [headerHeight, setHeaderHeight] = useState(0);
  const ingredients = rows.filter((row) => row.kind === 'ingredient');
  return (
    <FlashList
      {...FLASH_LIST_DEFAULTS}
      data={ingredients}
      extraData={headerHeight}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === ingredients.length - 1}>
          <PreviewRow row={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          <ControlsSlot />
          {ingredients.length > 0 && <SectionLabel text="Preview" />}
        </View>
      }
      ListFooterComponent={<UnscaledMentions rows={rows} />}
      renderScrollComponent={PreviewScrollView}
      contentContainerStyle={styles.content}
    />
  );
}

function formatMention({ row, measurements }: UnscaledMention): string {
  return `${row.kind === 'step' ? `Step ${row.stepNumber}` : row.name}: ${measurements.join(', ')}`;
}

function UnscaledMentions({ rows }: { rows: readonly Row[] }): ReactNode {
  const { hasChanges } = useContext(PreviewSlotsContext);
  const mentions = hasChanges ? listUnscaledMentions(rows) : [];
  if (mentions.length === 0) return null;
  return (
    <View>
      <SectionLabel text="Unchanged" />
      <Notice message="Amounts in notes and steps stay as you wrote them.">
        <AppText variant="captionBold">{mentions.map(formatMention).join('\n')}</AppText>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg } });
