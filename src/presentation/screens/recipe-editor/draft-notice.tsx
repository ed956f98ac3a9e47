import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '@/application/drafts/draft-store';
import type { Recipe } from '@/domain/recipes/recipe';
import { useDraftStore, useRecipeStore } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { Button } from '@/presentation/components/button';
import { ButtonRow } from '@/presentation/components/button-row';
import { Card } from '@/presentation/components/card';
import { ConfirmDialog } from '@/presentation/components/confirm-dialog';
import { Illustration } from '@/presentation/components/illustration';
import { useToast } from '@/presentation/components/toast';
import { useAppNavigation } from '@/presentation/navigation/routes';
import { SPACING } from '@/presentation/theme/metrics';

function describeDraft({ recipeId, savedAt, form }: Draft, storedRecipe: Recipe | undefined): string {
  const title = form.title.trim() === '' ? 'your recipe' : `“${form.title.trim()}”`;
  if (recipeId === null) return `You hadn't saved ${title} yet.`;

  const summary = `You have unsaved changes to ${title}.`;
  if (storedRecipe === undefined) return `${summary} The original has gone, so they'll make a new recipe.`;
  return storedRecipe.updatedAt > savedAt ? `${summary} Saving them will replace a newer version.` : summary;
}

/** Offers the newest draft that an earlier launch left unsaved. An older one follows when it is saved or discarded. */
export function DraftNotice(): ReactNode {
  const draft = useDraftStore((state) => state.recoveredDrafts[0]);
  return draft && <DraftCard draft={draft} />;
}

function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { id, recipeId } = draft;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const deleteDraft = useDraftStore((state) => state.deleteDraft);
  const record = useRecipeStore((state) => (recipeId === null ? undefined : state.recordsById.get(recipeId)));
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardDraft(): Promise<void> {
    setIsConfirming(false);
    const deleted = await deleteDraft(id);
    if (!deleted.ok) showToast({ message: "The draft couldn't be discarded. Please try again.", isError: true });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Illustration name="document" size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">Pick up where you left off</AppText>
          <AppText variant="caption" colour="textSecondary">
            {describeDraft(draft, record?.recipe)}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            label="Discard"
            accessibilityLabel="Discard draft"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
          <Button
            label="Continue editing"
            isCompact
            onPress={() => navigation.navigate('RecipeEditor', { recipeId, shouldRestoreDraft: true })}
          />
        </ButtonRow>
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this draft?"
          message="What you hadn't saved will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={() => void discardDraft()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
    padding: SPACING.lg,
  },
  // Beside the buttons, the summary takes nearly all the spare width.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  texts: { flex: 1 },
});
