import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { AppStores } from '@/application/app-stores';
import type { Draft } from '@/application/drafts/draft-store';
import { createEmptyForm, createRecordForm, type RecipeForm } from '@/domain/editing/recipe-form';
import type { Recipe } from '@/domain/recipes/recipe';
import { useStores } from '@/presentation/app-context';
import { Screen } from '@/presentation/components/screen';
import type { RouteParams, ScreenProps } from '@/presentation/navigation/routes';

import { validationSchema } from './form/validation-schema';
import { RecipeEditor } from './recipe-editor';

/** Long enough that "1/" shows no error on the way to "1/2". */
const ERROR_DELAY_MS = 800;

interface InitialState {
  storedRecipe: Recipe | null;
  restoredDraft: Draft | null;
  defaultValues: RecipeForm;
}

/** A draft whose recipe has been deleted opens as a new recipe. */
function readInitialState(
  stores: AppStores,
  { recipeId, shouldRestoreDraft }: RouteParams['RecipeEditor'],
): InitialState {
  const { defaultUnitSystem, showFractions } = stores.settingsStore.getState().settings;
  const { recoveredDrafts } = stores.draftStore.getState();
  const record = recipeId === null ? undefined : stores.recipeStore.getState().recordsById.get(recipeId);
  const draft = shouldRestoreDraft ? recoveredDrafts.find((candidate) => candidate.recipeId === recipeId) : undefined;
  return {
    storedRecipe: record?.recipe ?? null,
    restoredDraft: draft ?? null,
    defaultValues:
      draft?.form ?? (record ? createRecordForm(record, showFractions) : createEmptyForm(defaultUnitSystem)),
  };
}

export function RecipeEditorScreen({ route }: ScreenProps<'RecipeEditor'>): ReactNode {
  const stores = useStores();
  const [{ storedRecipe, restoredDraft, defaultValues }] = useState(() => readInitialState(stores, route.params));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(validationSchema),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    shouldFocusError: false,
  });

  return (
    <Screen avoidsKeyboard>
      <FormProvider {...form}>
        <RecipeEditor storedRecipe={storedRecipe} restoredDraft={restoredDraft} />
      </FormProvider>
    </Screen>
  );
}
