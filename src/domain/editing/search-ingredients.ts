import type { Food } from '../foods/food';
import { FOODS } from '../foods/food-database';
import { matchFood } from '../foods/match-food';
import { queryFoods } from '../foods/query-foods';
import { type ParsedIngredient, parseIngredientLine } from '../parsing/parse-ingredient-line';
import { hasQuantity } from '../quantities/amount';
import type { UnitSystem } from '../quantities/units';
import { listInflections } from '../text/list-inflections';
import { normaliseSearchText } from '../text/normalise-search-text';

/** `parseIngredientLine` reads an amount only from a line that also has a name. */
const PLACEHOLDER_NAME = 'food';

export interface IngredientSearch {
  /** The part of the query that names the food. */
  name: string;
  foods: Food[];
  /** Non-null when the query is a whole line with an amount, such as "2 cups flour, sifted". */
  line: ParsedIngredient | null;
}

/** Gives `food` the plural name that the user typed, so that "2 eggs" does not become "2 Egg". */
function applyTypedPlural(food: Food, typedName: string): Food {
  const isPlural =
    typedName.length > food.name.length &&
    listInflections(normaliseSearchText(typedName)).includes(normaliseSearchText(food.name));
  return isPlural ? { ...food, name: typedName.charAt(0).toUpperCase() + typedName.slice(1) } : food;
}

export function searchIngredientName(query: string): IngredientSearch {
  const name = query.trim();
  const foods = queryFoods(FOODS, query).map((food, index) => (index === 0 ? applyTypedPlural(food, name) : food));
  return { name, foods, line: null };
}

/** Returns null unless `query` is an amount whose food has not been typed yet, such as "2 cups". */
function searchAmountOnly(query: string, unitSystem: UnitSystem): IngredientSearch | null {
  const line = parseIngredientLine(`${query} ${PLACEHOLDER_NAME}`, unitSystem);
  return hasQuantity(line) && line.name === PLACEHOLDER_NAME ? { name: '', foods: [], line } : null;
}

/** Reads an amount out of `query`, unless the number belongs to a food's name, as in "00 flour". */
export function searchIngredientLine(query: string, unitSystem: UnitSystem): IngredientSearch {
  const line = parseIngredientLine(query, unitSystem);
  const hasAmount = hasQuantity(line) || line.quantityText !== null;
  if (hasAmount && matchFood(FOODS, query, unitSystem) === null) return { ...searchIngredientName(line.name), line };

  const search = searchIngredientName(query);
  return search.foods.length > 0 ? search : (searchAmountOnly(query, unitSystem) ?? search);
}
