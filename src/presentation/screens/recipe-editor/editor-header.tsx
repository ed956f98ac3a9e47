import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/presentation/components/app-text';
import { Button } from '@/presentation/components/button';
import { COLUMN_STYLE } from '@/presentation/components/column-style';
import { RADII, SPACING } from '@/presentation/theme/metrics';

const BUTTON_MIN_WIDTH = 72;
/** Leaves the width of a small phone to Cancel and Save, which scale in full. */
const MAX_TITLE_SCALE = 1.3;

interface EditorHeaderProps {
  title: string;
  isSaving: boolean;
  isSaveDisabled: boolean;
  onCancel: () => void;
  onSave: () => void;
}

export function EditorHeader({ title, isSaving, isSaveDisabled, onCancel, onSave }: EditorHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Button variant="text" label="Cancel" isCompact isDisabled={isSaving} onPress={onCancel} style={styles.cancel} />
      <AppText
        variant="heading"
        role="heading"
        isCentred
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <Button
        label="Save"
        isCompact
        isBusy={isSaving}
        isDisabled={isSaveDisabled}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN_STYLE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  cancel: { justifyContent: 'flex-start', minWidth: BUTTON_MIN_WIDTH, paddingHorizontal: 0 },
  save: { minWidth: BUTTON_MIN_WIDTH, paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
});
