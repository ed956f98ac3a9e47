import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/presentation/components/button';
import { Card, Divider } from '@/presentation/components/card';
import { IconRowButton } from '@/presentation/components/icon-row';
import { Sheet, type SheetHandle } from '@/presentation/components/sheet';
import { SheetScrollView } from '@/presentation/components/sheet-scroll-view';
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
          <IconRowButton
            icon="camera-outline"
            title="Take a photo"
            isProminent
            isBusy={false}
            onPress={() => runAfterClosing(() => selection.pickPhoto('camera'))}
          />
          <Divider />
          <IconRowButton
            icon="images-outline"
            title="Choose from library"
            isProminent
            isBusy={false}
            onPress={() => runAfterClosing(() => selection.pickPhoto('library'))}
          />
        </Card>
        {hasPhoto && (
          <Button
            variant="text"
            icon="trash-outline"
            label="Remove photo"
            onPress={() => runAfterClosing(selection.removePhoto)}
            style={styles.removeButton}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: SPACING.md } });
