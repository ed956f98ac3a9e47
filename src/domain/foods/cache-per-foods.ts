import type { Food } from './food';

/** Wraps `buildIndex` so that it runs once for each `foods` array, on first use. */
export function cachePerFoods<Index>(buildIndex: (foods: readonly Food[]) => Index): (foods: readonly Food[]) => Index {
  const indexes = new WeakMap<readonly Food[], Index>();
  return (foods) => {
    const index = indexes.get(foods) ?? buildIndex(foods);
    indexes.set(foods, index);
    return index;
  };
}
