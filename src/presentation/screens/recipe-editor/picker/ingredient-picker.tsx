import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { type IngredientSearch, searchIngredientLine, searchIngredientName } from '@/domain/editing/search-ingredients';
import type { Food } from '@/domain/foods/food';
import { AppText } from '@/presentation/components/app-text';
import { Card } from '@/presentation/components/card';
import { COLUMN_STYLE } from '@/presentation/components/column-style';
import { Footer } from '@/presentation/components/footer';
import { Icon } from '@/presentation/components/icon';
import { INGREDIENT_ROW_STYLES } from '@/presentation/components/ingredient-row-styles';
import { SearchField } from '@/presentation/components/search-field';
import { Touchable } from '@/presentation/components/touchable';
import { useAnnouncement } from '@/presentation/hooks/use-announcement';
import { SPACING } from '@/presentation/theme/metrics';

import { EditorOverlay } from '../editor-overlay';
import { useFormUnitSystem } from '../form/form-hooks';
import { ingredientNameSchema } from '../form/validation-schema';
import { FoodList } from './food-list';

export interface IngredientSelection extends Pick<IngredientSearch, 'name' | 'line'> {
  /** Null for free text. */
  foodId: string | null;
}

interface IngredientPickerProps {
  /** The name to replace. Null picks a new ingredient, whose query may also hold an amount and a note. */
  currentName: string | null;
  /** The ingredient that was added last, when entry continues from it. */
  addedIngredient?: string;
  onSelect: (selection: IngredientSelection) => void;
  onClose: () => void;
}

export function IngredientPicker({
  currentName,
  addedIngredient,
  onSelect,
  onClose,
}: IngredientPickerProps): ReactNode {
  const unitSystem = useFormUnitSystem();
  const [query, setQuery] = useState(currentName ?? '');
  const search = currentName === null ? searchIngredientLine(query, unitSystem) : searchIngredientName(query);
  const displayedSearch = useDeferredValue(search);
  const nameError = ingredientNameSchema.safeParse(search.name).error?.issues[0]?.message;
  const hasValidName = search.name !== '' && nameError === undefined;
  const confirmation = addedIngredient === undefined ? undefined : `Added ${addedIngredient}`;
  const searchRef = useRef<TextInput>(null);
  useAnnouncement(confirmation);

  // Focus returns to the search after each added ingredient, once the tap or key press that added it has ended.
  useEffect(() => {
    const timeoutId = setTimeout(() => searchRef.current?.focus());
    return () => clearTimeout(timeoutId);
  }, [addedIngredient]);

  function selectFood(food: Food | undefined, { name, line }: IngredientSearch): void {
    setQuery('');
    onSelect({ name: food?.name ?? name, foodId: food?.id ?? null, line });
  }

  function submitQuery(): void {
    if (query.trim() === '') onClose();
    else if (hasValidName) selectFood(search.foods[0], search);
  }

  return (
    <EditorOverlay
      title={confirmation === undefined ? 'Choose an ingredient' : 'Next ingredient'}
      subtitle={confirmation}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          ref={searchRef}
          label="Search foods"
          placeholder={currentName === null ? 'Try “flour” or “2 tbsp oil”' : 'Search foods'}
          value={query}
          error={nameError}
          shouldFocus
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={setQuery}
          onSubmitEditing={submitQuery}
        />
      </View>
      <FoodList search={displayedSearch} onSelect={(food) => selectFood(food, displayedSearch)} />
      {hasValidName && (
        <Footer>
          <FreeTextOption text={query.trim()} onPress={() => selectFood(undefined, search)} />
        </Footer>
      )}
    </EditorOverlay>
  );
}

function FreeTextOption({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  const label = `Use “${text}” as typed`;
  return (
    <Card>
      <Touchable label={label} onPress={onPress} style={INGREDIENT_ROW_STYLES.row}>
        <Icon name="pencil" size={20} colour="accent" />
        <AppText variant="bodyBold" colour="accent" numberOfLines={2} style={styles.freeText}>
          {label}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN_STYLE, paddingVertical: SPACING.xs },
  freeText: { flex: 1 },
});
