import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Row } from '@/domain/recipes/row';
import { listUnscaledMentions, type UnscaledMention } from '@/domain/scaling/list-unscaled-mentions';
import { AppText } from '@/presentation/components/app-text';
import { CardSegment } from '@/presentation/components/card-segment';
import { Notice } from '@/presentation/components/notice';
import { SectionLabel } from '@/presentation/components/section-label';
import { SPACING } from '@/presentation/theme/metrics';

import { PreviewRow } from './preview-row';

/** Clears the footer with the fraction keys, which sits between the list and the keyboard. */
const FOCUSED_FIELD_OFFSET = 136;

function PreviewScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...props} />;
}

interface PreviewListProps {
  rows: readonly Row[];
  /** The sheet's controls, which scroll with the preview. */
  controls: ReactElement;
  hasChanges: boolean;
}

export function PreviewList({ rows, controls, hasChanges }: PreviewListProps): ReactNode {
  const ingredients = rows.filter((row) => row.kind === 'ingredient');
  return (
    <FlashList
      data={ingredients}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === ingredients.length - 1}>
          <PreviewRow row={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View>
          {controls}
          {ingredients.length > 0 && <SectionLabel text="Preview" />}
        </View>
      }
      ListFooterComponent={hasChanges ? <UnscaledMentions rows={rows} /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={PreviewScrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function formatMention({ row, measurements }: UnscaledMention): string {
  return `${row.kind === 'step' ? `Step ${row.stepNumber}` : row.name}: ${measurements.join(', ')}`;
}

function UnscaledMentions({ rows }: { rows: readonly Row[] }): ReactNode {
  const mentions = listUnscaledMentions(rows);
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
