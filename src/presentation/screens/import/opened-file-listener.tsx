import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useDependencies } from '@/presentation/app-context';
import type { RouteParams } from '@/presentation/navigation/routes';

/** Pushes Import for a file opened from another app. The screens below it, such as the editor, keep their state. */
export function OpenedFileListener(): null {
  const navigation = useNavigation();
  const { documents } = useDependencies();

  useEffect(
    () =>
      documents.subscribeToOpenedFiles((fileUri) => {
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push('Import', { fileUri } satisfies RouteParams['Import']));
      }),
    [documents, navigation],
  );

  return null;
}
