import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasTransformEffect, transformRecipe } from '@/domain/recipes/transform-recipe';
import { createScaleInput, resolveTargetServings } from '@/domain/scaling/scale-input';
import { Button } from '@/presentation/components/button';
import { DisplayedRecipeContext } from '@/presentation/components/displayed-recipe';
import { Footer } from '@/presentation/components/footer';
import { FractionKeys } from '@/presentation/components/fraction-keys';
import { Sheet, type SheetHandle } from '@/presentation/components/sheet';
import { SPACING } from '@/presentation/theme/metrics';

import type { TransformSheetProps } from '../recipe-view-props';
import { type MeasureOptions, MeasureControls } from './measure-controls';
import { PreviewList } from './preview-list';
import { ScaleActions } from './scale-actions';
import { SizeControls } from './size-controls';
import { useScaleInput } from './use-scale-input';

export function ScaleSheet({ record, displayTransform, onTransformChange, onClosed }: TransformSheetProps): ReactNode {
  const { recipe } = record;
  const sheetRef = useRef<SheetHandle>(null);
  const { input, editing, getFieldProps, typeText, replaceInput, finishEditing } = useScaleInput(() =>
    createScaleInput('servings', record, displayTransform.targetServings ?? recipe.servings),
  );
  const [measureOptions, setMeasureOptions] = useState<MeasureOptions>(displayTransform);

  const targetServings = resolveTargetServings(input, recipe.servings);
  const transform = { ...measureOptions, targetServings: targetServings.ok ? targetServings.value : null };
  const transformed = transformRecipe(record, transform);
  const hasChanges = hasTransformEffect(record, transformed);

  const controls = (
    <>
      <SizeControls
        record={record}
        input={input}
        targetServings={targetServings}
        getFieldProps={getFieldProps}
        onChange={replaceInput}
      />
      <MeasureControls options={measureOptions} onChange={setMeasureOptions} />
    </>
  );

  return (
    <Sheet ref={sheetRef} title="Scale & Convert" isFullHeight onClosed={onClosed}>
      <DisplayedRecipeContext value={{ recipe, displayTransform: transform }}>
        <PreviewList rows={record.rows} controls={controls} hasChanges={hasChanges} />
      </DisplayedRecipeContext>
      <Footer>
        {editing === null ? (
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
          <View style={styles.keyboardBar}>
            <ScrollView
              horizontal
              alwaysBounceHorizontal={false}
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.fractionKeys}
            >
              <FractionKeys value={editing.typedText} onChange={(text) => typeText(editing.field, text)} />
            </ScrollView>
            <Button isCompact label="Done" onPress={finishEditing} />
          </View>
        )}
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  keyboardBar: { flexDirection: 'row', gap: SPACING.xs },
  fractionKeys: { flexGrow: 1 },
});
