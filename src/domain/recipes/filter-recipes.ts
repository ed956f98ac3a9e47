import { normaliseSearchText } from '../text/normalise-search-text';
import type { Recipe } from './recipe';

const searchTextCache = new WeakMap<Recipe, string>();

function getSearchText(recipe: Recipe): string {
  let searchText = searchTextCache.get(recipe);
  if (searchText === undefined) {
    searchText = normaliseSearchText(`${recipe.title} ${recipe.tagline}`);
    searchTextCache.set(recipe, searchText);
  }
  return searchText;
}

/** Keeps the recipes whose title or tagline contains every word of `query`, ignoring case and accents. */
export function filterRecipes(recipes: readonly Recipe[], query: string): readonly Recipe[] {
  const words = normaliseSearchText(query).split(' ').filter(Boolean);
  return words.reduce((matches, word) => matches.filter((recipe) => getSearchText(recipe).includes(word)), recipes);
}
