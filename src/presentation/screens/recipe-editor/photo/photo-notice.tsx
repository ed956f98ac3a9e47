import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Button } from '@/presentation/components/button';
import { Notice } from '@/presentation/components/notice';

import type { PhotoError } from './use-photo-selection';

const PHOTO_ERROR_MESSAGES: Record<PhotoError, string> = {
  'permission-denied': "Pottle isn't allowed to use the camera. You can allow it in Settings, or save without a photo.",
  'photo-failed': "That photo couldn't be added. Try again, or choose another.",
  'photo-expired': 'The photo you chose is no longer on this device. Please add it again.',
};

export function PhotoNotice({ error }: { error: PhotoError }): ReactNode {
  return (
    <Notice isError message={PHOTO_ERROR_MESSAGES[error]}>
      {error === 'permission-denied' && (
        <Button label="Open Settings" isCompact onPress={() => void Linking.openSettings()} style={styles.button} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
