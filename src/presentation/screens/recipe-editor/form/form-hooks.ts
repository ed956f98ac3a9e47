import { useFormContext, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import type { RecipeForm } from '@/domain/editing/recipe-form';
import type { RowForm } from '@/domain/editing/row-form';
import type { UnitSystem } from '@/domain/quantities/units';
import type { RecipeContent } from '@/domain/recipes/recipe';

/** The `setValue` options that make a change behave like typing. */
export const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

export function useRecipeForm(): UseFormReturn<RecipeForm, unknown, RecipeContent> {
  return useFormContext<RecipeForm, unknown, RecipeContent>();
}

export function useFormUnitSystem(): UnitSystem {
  return useWatch<RecipeForm, 'unitSystem'>({ name: 'unitSystem' });
}

export function useRowForm(index: number): RowForm {
  const { control } = useRecipeForm();
  // With `compute`, useWatch compares by value, so a change to another row causes no render.
  return useWatch({ control, name: `rows.${index}`, compute: (row) => row });
}

/** Returns the first validation message of the row at `index`. */
export function useRowError(index: number): string | undefined {
  const { errors } = useFormState<RecipeForm>({ name: `rows.${index}` });
  const fieldErrors = Object.values(errors.rows?.[index] ?? {}) as { message?: string }[];
  return fieldErrors[0]?.message;
}
