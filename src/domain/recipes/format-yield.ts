import { formatNumber } from '../quantities/format-number';

export const DEFAULT_YIELD_LABEL = 'servings';

const REGULAR_NOUNS =
  `bagel ball bar biscuit bottle bowl brownie bun burger cake cookie crêpe cup cupcake doughnut drink dumpling
  flapjack jar litre meatball muffin pancake pie piece pint pizza portion pot pudding quart roll scone serving slice square
  taco tart tortilla tray waffle wrap`.split(/\s+/);

const NOUN_FORMS: [singular: string, plural: string][] = [
  ...REGULAR_NOUNS.map((noun): [string, string] => [noun, `${noun}s`]),
  ['batch', 'batches'],
  ['glass', 'glasses'],
  ['loaf', 'loaves'],
  ['pasty', 'pasties'],
  ['patty', 'patties'],
  ['person', 'people'],
  ['sandwich', 'sandwiches'],
];

const FORMS_BY_NOUN = new Map(NOUN_FORMS.flatMap((forms) => forms.map((form) => [form, forms] as const)));

/** Inflects the head noun of `yieldLabel` for `servings` when it is a known noun. Any other label stays as typed. */
export function formatYieldLabel(servings: number, yieldLabel: string): string {
  const label = yieldLabel.trim() === '' ? DEFAULT_YIELD_LABEL : yieldLabel;
  return label.replace(/\S+(?= of |$)/, (noun) => FORMS_BY_NOUN.get(noun)?.[servings === 1 ? 0 : 1] ?? noun);
}

/** Formats a yield, for example "12 pancakes" or "1 loaf". */
export function formatYield({ servings, yieldLabel }: { servings: number; yieldLabel: string }): string {
  return `${formatNumber(servings)} ${formatYieldLabel(servings, yieldLabel)}`;
}
