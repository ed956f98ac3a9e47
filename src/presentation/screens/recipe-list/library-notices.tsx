import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRecipeStore } from '@/presentation/app-context';
import { Notice } from '@/presentation/components/notice';
import { SPACING } from '@/presentation/theme/metrics';

import { DraftNotice } from '../recipe-editor/draft-notice';

function formatUnreadableMessage(count: number): string {
  return count === 1
    ? "1 recipe couldn't be opened. It's still stored on this device."
    : `${count} recipes couldn't be opened. They're still stored on this device.`;
}

export function LibraryNotices(): ReactNode {
  const unreadableCount = useRecipeStore((state) => state.unreadableIds.length);
  const hasSeedingFailed = useRecipeStore((state) => state.hasSeedingFailed);
  return (
    <>
      <DraftNotice />
      {unreadableCount > 0 && (
        <Notice isError message={formatUnreadableMessage(unreadableCount)} style={styles.notice} />
      )}
      {hasSeedingFailed && (
        <Notice
          isError
          message="Pottle couldn't finish adding the example recipes. Your device may be short of space."
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.md } });
