import { type ReactNode, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RecipeForm } from '@/domain/editing/recipe-form';
import { isMeasuredUnit, type UnitSystem } from '@/domain/quantities/units';
import { DEFAULT_YIELD_LABEL } from '@/domain/recipes/format-yield';
import { AppText } from '@/presentation/components/app-text';
import { FieldError } from '@/presentation/components/field-error';
import { Notice } from '@/presentation/components/notice';
import { SegmentedControl } from '@/presentation/components/segmented-control';
import { UNIT_SYSTEM_OPTIONS } from '@/presentation/components/unit-system-options';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { SPACING } from '@/presentation/theme/metrics';
import { FONTS } from '@/presentation/theme/typography';

import { useRecipeForm } from './form/form-hooks';
import { FormTextField, NUMBER_INPUT_PROPS } from './form/form-text-field';
import { PasteBanner } from './paste/paste-banner';
import { PhotoField } from './photo/photo-field';
import { PhotoNotice } from './photo/photo-notice';
import type { PhotoSelection } from './photo/use-photo-selection';
import { RecipeColourField } from './recipe-colour-field';

const PHOTO_WIDTHS = { narrow: 108, wide: 180 };
/** Below this window width, at the default text size, the photo goes above the title. */
const MIN_SIDE_BY_SIDE_WIDTH = 340;
const SERVINGS_WIDTH = 72;
const YIELD_LABEL_MIN_WIDTH = 92;

interface DetailsFieldsProps {
  storedPhotoUri: string | null;
  photoSelection: PhotoSelection;
  /** Offers "Paste a recipe". */
  onPaste?: () => void;
}

/** The fields above the rows. */
export function DetailsFields({ storedPhotoUri, photoSelection, onPaste }: DetailsFieldsProps): ReactNode {
  const { setFocus } = useRecipeForm();
  const photoWidth = PHOTO_WIDTHS[useIsWide() ? 'wide' : 'narrow'];
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View style={styles.details}>
      {onPaste && <PasteBanner onPress={onPaste} />}
      {photoSelection.error !== null && <PhotoNotice error={photoSelection.error} />}
      <View style={[styles.group, !isStacked && styles.sideBySide]}>
        <PhotoField
          storedPhotoUri={storedPhotoUri}
          selection={photoSelection}
          style={isStacked ? styles.stackedPhoto : { width: photoWidth }}
        />
        <View style={[styles.group, !isStacked && styles.titles]}>
          <FormTextField
            name="title"
            label="Title"
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('tagline')}
            style={styles.title}
          />
          <FormTextField
            name="tagline"
            label="Tagline"
            multiline
            numberOfLines={3}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('servings.input')}
            style={styles.tagline}
          />
        </View>
      </View>
      <YieldFields labelWidth={isStacked ? 0 : photoWidth} />
      <UnitSystemField />
      <RecipeColourField />
    </View>
  );
}

function YieldFields({ labelWidth }: { labelWidth: number }): ReactNode {
  const { setFocus } = useRecipeForm();
  const { errors } = useFormState<RecipeForm>({ name: ['servings.input', 'yieldLabel'] });
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <View style={styles.yieldLine}>
        <AppText colour="textSecondary" style={{ minWidth: labelWidth }}>
          Makes
        </AppText>
        <FormTextField
          {...NUMBER_INPUT_PROPS}
          name="servings.input"
          label="Servings or yield"
          placeholder=""
          selectTextOnFocus
          hidesError
          onSubmitEditing={() => setFocus('yieldLabel')}
          containerStyle={{ width: SERVINGS_WIDTH * fontScale }}
        />
        <FormTextField
          name="yieldLabel"
          label="Yield label"
          placeholder={DEFAULT_YIELD_LABEL}
          autoCapitalize="none"
          returnKeyType="done"
          hidesError
          containerStyle={{ flexGrow: 1, flexBasis: YIELD_LABEL_MIN_WIDTH * fontScale }}
        />
      </View>
      <FieldError message={errors.servings?.input?.message ?? errors.yieldLabel?.message} />
    </View>
  );
}

function UnitSystemField(): ReactNode {
  const { control, getValues } = useRecipeForm();
  const { field } = useController({ control, name: 'unitSystem' });
  const [isNoticeShown, setIsNoticeShown] = useState(false);

  function changeSystem(unitSystem: UnitSystem): void {
    field.onChange(unitSystem);
    setIsNoticeShown(getValues('rows').some((row) => row.kind === 'ingredient' && isMeasuredUnit(row.unit)));
  }

  return (
    <>
      <SegmentedControl label="Measures" options={UNIT_SYSTEM_OPTIONS} value={field.value} onChange={changeSystem} />
      {isNoticeShown && (
        <Notice message="Your amounts stay as they are. To convert them, save and use Scale & Convert." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingTop: SPACING.md },
  group: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  stackedPhoto: { height: 104 },
  titles: { flex: 1 },
  title: { fontFamily: FONTS.bold },
  tagline: { minHeight: 62 },
  yieldLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
