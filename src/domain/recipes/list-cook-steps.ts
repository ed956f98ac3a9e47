import { listInflections } from '../text/list-inflections';
import { normaliseSearchText } from '../text/normalise-search-text';
import type { NumberedStep, RowGroup } from './group-rows';
import type { IngredientRow } from './row';

export interface CookStep extends NumberedStep {
  headingText: string;
  /** The ingredients of the step's group, or of the whole recipe when the group has none. */
  ingredients: IngredientRow[];
}

export function listCookSteps(groups: readonly RowGroup[]): CookStep[] {
  const allIngredients = groups.flatMap(({ rows }) => rows.filter((row) => row.kind === 'ingredient'));
  return groups.flatMap(({ heading, rows }) => {
    const groupIngredients = rows.filter((row) => row.kind === 'ingredient');
    const ingredients = groupIngredients.length > 0 ? groupIngredients : allIngredients;
    return rows
      .filter((row) => row.kind === 'step')
      .map((step) => ({ ...step, headingText: heading?.text ?? '', ingredients }));
  });
}

function splitWords(text: string): string[] {
  return normaliseSearchText(text).match(/[^ ,.;:!?()/]+/g) ?? [];
}

/** Lists the ingredients that `step` names in full, or by a last word that no other ingredient shares ("the oil"). */
export function findMentionedIngredients({ text, ingredients }: CookStep): IngredientRow[] {
  const paddedText = ` ${splitWords(text).join(' ')} `;
  const isMentioned = (phrase: string): boolean =>
    listInflections(phrase).some((form) => paddedText.includes(` ${form} `));
  const names = ingredients.map(({ name }) => splitWords(name));
  const lastWords = names.map((words) => words.at(-1));

  return ingredients.filter((_, index) => {
    const words = names[index] ?? [];
    const lastWord = words.at(-1);
    if (lastWord === undefined) return false;
    const isLastWordUnique = lastWords.indexOf(lastWord) === lastWords.lastIndexOf(lastWord);
    return isMentioned(isLastWordUnique ? lastWord : words.join(' '));
  });
}
