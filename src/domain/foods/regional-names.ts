interface RegionalFoodIds {
  uk: string | null;
  us: string | null;
}

/**
 * Normalised names that mean different foods in British and American recipes. A null id means that the name is
 * ambiguous in that country, and that the candidate foods differ in density.
 */
export const FOOD_IDS_BY_REGIONAL_NAME: ReadonlyMap<string, RegionalFoodIds> = new Map([
  ['apple cider', { uk: 'cider', us: 'apple-cider' }],
  ['biscuit', { uk: 'biscuit', us: 'buttermilk-biscuit' }],
  ['chicory', { uk: 'chicory', us: 'frisee' }],
  ['chili powder', { uk: 'chilli-powder', us: 'mild-chilli-powder' }],
  ['chili sauce', { uk: 'chilli-sauce', us: 'tomato-chili-sauce' }],
  ['chips', { uk: 'chips', us: 'crisps' }],
  ['chopped tomatoes', { uk: 'chopped-tomatoes', us: 'tomato' }],
  ['cider', { uk: 'cider', us: 'apple-cider' }],
  ['coriander', { uk: 'coriander', us: null }],
  ['corn flour', { uk: 'cornflour', us: 'maize-flour' }],
  ['endive', { uk: 'frisee', us: 'chicory' }],
  ['flapjack', { uk: 'flapjack', us: 'pancake' }],
  ['jelly', { uk: 'jelly', us: 'fruit-jelly' }],
  ['marrow', { uk: 'marrow', us: 'bone-marrow' }],
  ['oatmeal', { uk: 'oatmeal', us: 'rolled-oats' }],
  ['pickle', { uk: null, us: 'gherkin' }],
  ['red pepper', { uk: 'red-pepper', us: null }],
  ['tomato puree', { uk: 'tomato-puree', us: 'passata' }],
  ['tomato sauce', { uk: null, us: 'tomato-sauce' }],
  ['yam', { uk: 'yam', us: 'sweet-potato' }],
]);
