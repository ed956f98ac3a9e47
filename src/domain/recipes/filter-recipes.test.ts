import { filterRecipes } from './filter-recipes';

const RECIPES = [
  { title: 'Crème Brûlée', tagline: 'Crack the top' },
  { title: 'Shepherd’s Pie', tagline: 'Slow-cooked lamb' },
];

test.each([
  ['CREME brulee', ['Crème Brûlée']],
  ['lamb', ['Shepherd’s Pie']],
  ["pie shepherd's", ['Shepherd’s Pie']],
  ['slow cooked', ['Shepherd’s Pie']],
  ['  ', ['Crème Brûlée', 'Shepherd’s Pie']],
  ['pie top', []],
])('the query %j matches %j', (query, expected) => {
  expect(filterRecipes(RECIPES, query).map(({ title }) => title)).toEqual(expected);
});
