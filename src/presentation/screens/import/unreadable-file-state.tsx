import type { ReactNode } from 'react';

import type { ReadFileError } from '@/application/sharing/read-recipe-file';
import { MAX_QUANTITY } from '@/domain/quantities/amount';
import { formatNumber } from '@/domain/quantities/format-number';
import { MAX_ROW_COUNT, MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipes/limits';
import { MAX_FILE_MEGABYTES } from '@/domain/sharing/recipe-file';
import { Button } from '@/presentation/components/button';
import { EmptyState } from '@/presentation/components/empty-state';
import { useAnnouncement } from '@/presentation/hooks/use-announcement';
import { useAppNavigation } from '@/presentation/navigation/routes';

import { useFilePicker } from './use-file-picker';

const TITLE = "This recipe file can't be read";

const CAUSES: Record<ReadFileError, string> = {
  'read-failed': "It wouldn't open. Check that it's a .pottle file, save it to this device, and choose it again.",
  'file-too-large': `It's over ${MAX_FILE_MEGABYTES} MB, which is too large for a recipe.`,
  'empty-file': "It's empty. Ask for it to be sent again.",
  'not-a-recipe-file': "It isn't a Pottle recipe. Look for a file whose name ends in .pottle.",
  'damaged-file': "It's damaged or incomplete. Ask for it to be sent again.",
  'newer-version': 'It was made by a newer version of Pottle. Update the app, then open it again.',
  'unknown-version': "Its format version isn't one that Pottle knows.",
  'missing-title': 'The recipe has no title.',
  'invalid-servings': `Its yield isn't a number from ${MIN_SERVINGS} to ${formatNumber(MAX_SERVINGS)}.`,
  'invalid-quantity': `One of its quantities isn't a number from 0 to ${formatNumber(MAX_QUANTITY)}.`,
  'unknown-unit': "It uses a measure that Pottle doesn't know.",
  'unknown-colour': "It uses a row colour that Pottle doesn't know.",
  'invalid-row': 'Some of its rows are missing or damaged.',
  'text-too-long': 'Some of its text is longer than Pottle allows.',
  'too-many-rows': `It has more than ${MAX_ROW_COUNT} rows.`,
  'recipe-too-large': 'The recipe has too much text to save.',
  'invalid-photo': 'Its photo is damaged. Ask for it to be sent again.',
  'photo-too-large': 'Its photo is too large.',
};

export function UnreadableFileState({ error }: { error: ReadFileError }): ReactNode {
  const navigation = useAppNavigation();
  const openFilePicker = useFilePicker((fileUri) => navigation.replace('Import', { fileUri }));
  useAnnouncement(`${TITLE}. ${CAUSES[error]}`);

  return (
    <EmptyState illustration={error === 'file-too-large' ? 'scales' : 'warning'} title={TITLE} message={CAUSES[error]}>
      <Button label="Choose another file" icon="folder-open-outline" onPress={openFilePicker} />
    </EmptyState>
  );
}
