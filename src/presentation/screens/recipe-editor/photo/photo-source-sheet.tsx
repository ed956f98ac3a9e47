import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/presentation/components/app-text';
import { Card, Divider } from '@/presentation/components/card';
import { Icon, type IconName } from '@/presentation/components/icon';
import { Sheet, type SheetHandle } from '@/presentation/components/sheet';
import { SheetScrollView } from '@/presentation/components/sheet-scroll-view';
import { Touchable } from '@/presentation/components/touchable';
import { SPACING } from '@/presentation/theme/metrics';

import type { PhotoSelection } from './use-photo-selection';

interface PhotoSourceSheetProps {
  hasPhoto: boolean;
  selection: PhotoSelection;
  onClosed: () => void;
}

export function PhotoSourceSheet({ hasPhoto, selection, onClosed }: PhotoSourceSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);

  // iOS drops a picker that is presented while a modal is being dismissed.
  function runAfterClosing(action: () => void): void {
    void sheetRef.current?.close().then(action);
  }

  return (
    <Sheet ref={sheetRef} title={hasPhoto ? 'Change the photo' : 'Add a photo'} onClosed={onClosed}>
      <SheetScrollView>
        <Card>
          <SourceOption
            icon="camera-outline"
            label="Take a photo"
            onPress={() => runAfterClosing(() => selection.pickPhoto('camera'))}
          />
          <Divider />
          <SourceOption
            icon="images-outline"
            label="Choose from library"
            onPress={() => runAfterClosing(() => selection.pickPhoto('library'))}
          />
          {hasPhoto && <Divider />}
          {hasPhoto && (
            <SourceOption
              icon="trash-outline"
              label="Remove photo"
              isDestructive
              onPress={() => runAfterClosing(selection.removePhoto)}
            />
          )}
        </Card>
      </SheetScrollView>
    </Sheet>
  );
}

interface SourceOptionProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function SourceOption({ icon, label, isDestructive, onPress }: SourceOptionProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.option}>
      <Icon name={icon} size={24} colour={isDestructive ? 'danger' : 'accent'} />
      <AppText variant="bodyBold" colour={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  label: { flex: 1 },
});
