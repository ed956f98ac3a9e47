import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { hasTransformEffect, transformRecipe } from '@/domain/recipes/transform-recipe';
import { createScaleInput, resolveTargetServings, type ScaleInput } from '@/domain/scaling/scale-input';
import { Button } from '@/presentation/components/button';
import { DisplayedRecipeContext } from '@/presentation/components/displayed-recipe';
import { Footer } from '@/presentation/components/footer';
import { FractionKeys } from '@/presentation/components/fraction-keys';
import { Sheet, type SheetHandle } from '@/presentation/components/sheet';

import type { TransformSheetProps } from '../recipe-view-props';
import { type ConversionOptions, MeasureControls } from './measure-controls';
import { PreviewList } from './preview-list';
import { ScaleActions } from './scale-actions';
import { type GetFieldProps, readFieldText, readTypedText, type ScaleField, writeFieldText } from './scale-field';
import { SizeControls } from './size-controls';

const MAX_NUMBER_LENGTH = 12;

export function ScaleSheet({ record, displayTransform, onTransformChange, onClosed }: TransformSheetProps): ReactNode {
  const { recipe } = record;
  const sheetRef = useRef<SheetHandle>(null);
  const [input, setInput] = useState(() =>
    createScaleInput('servings', record, displayTransform.targetServings ?? recipe.servings),
  );
  const [conversionOptions, setConversionOptions] = useState<ConversionOptions>(displayTransform);
  const [editedField, setEditedField] = useState<ScaleField | null>(null);

  const targetServings = resolveTargetServings(input, recipe.servings);
  const transform = { ...conversionOptions, targetServings: targetServings.ok ? targetServings.value : null };
  const transformed = transformRecipe(record, transform);
  const hasChanges = hasTransformEffect(record, transformed);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setEditedField(null));
    return () => subscription.remove();
  }, []);

  function finishEditing(): void {
    Keyboard.dismiss();
    setEditedField(null);
  }

  function changeInput(nextInput: ScaleInput): void {
    if (nextInput.mode !== input.mode) finishEditing();
    setInput(nextInput);
  }

  const getFieldProps: GetFieldProps = (field) => ({
    value: readFieldText(input, field),
    onChangeText: (text) => setInput(writeFieldText(input, field, text)),
    onFocus: () => setEditedField(field),
    onSubmitEditing: finishEditing,
    inputMode: 'decimal',
    maxLength: MAX_NUMBER_LENGTH,
    selectTextOnFocus: true,
  });

  const controls = (
    <>
      <SizeControls
        record={record}
        input={input}
        targetServings={targetServings}
        getFieldProps={getFieldProps}
        onChange={changeInput}
      />
      <MeasureControls options={conversionOptions} onChange={setConversionOptions} />
    </>
  );

  return (
    <Sheet ref={sheetRef} title="Scale & Convert" isFullHeight onClosed={onClosed}>
      <DisplayedRecipeContext value={{ recipe, displayTransform: transform }}>
        <PreviewList rows={record.rows} controls={controls} hasChanges={hasChanges} />
      </DisplayedRecipeContext>
      <Footer>
        {editedField === null ? (
          <ScaleActions
            record={record}
            transform={transform}
            transformed={transformed}
            isValid={targetServings.ok}
            hasChanges={hasChanges}
            onTransformChange={onTransformChange}
            closeSheet={async () => sheetRef.current?.close()}
          />
        ) : (
          <>
            <Button isCompact variant="secondary" label="Done" onPress={finishEditing} />
            <FractionKeys
              value={readTypedText(input, editedField)}
              onChange={(text) => setInput(writeFieldText(input, editedField, text))}
            />
          </>
        )}
      </Footer>
    </Sheet>
  );
}
