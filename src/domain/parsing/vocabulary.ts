// Regular expressions and their sources, shared by the parsers. None has a capturing group.

/** Builds an alternation from whitespace-separated `words`. An underscore in a word matches a space or hyphen. */
export function createAlternation(words: string): string {
  return `(?:${words
    .trim()
    .split(/\s+/)
    .join('|')
    .replace(/_/g, String.raw`[\s–-]`)})`;
}

export const DIGIT = String.raw`[\d¼-¾⅐-⅞⁰¹²³⁴-⁹₀-₉]`;

const NUMBER = String.raw`(?:\d+[ -]?[¼-¾⅐-⅞]|(?:\d+[ -])?${DIGIT}+ ?[/⁄] ?${DIGIT}+|\d*[.,]\d+|${DIGIT}+)`;
/** A number or a range. */
export const QUANTITY = `${NUMBER}(?:(?: ?[-–—] ?| to | or )${NUMBER})?`;

export const DIGIT_PATTERN = new RegExp(DIGIT);
export const NUMBER_START_PATTERN = new RegExp(String.raw`^\.?${DIGIT}`);

export const APPROXIMATION = createAlternation(String.raw`about approximately approx\.? around roughly circa ca\. ~ ≈`);

export const SIZE_WORD = `${createAlternation(String.raw`
  extra_large x_?large xl jumbo large lge?\.? big medium med\.? small sm\.?
`)}(?:[ –-]sized?)?`;

/** Describes how full a spoon or cup is. */
export const FILL_WORD = createAlternation(`
  heaped heaping level leveled levelled rounded scant generous good full packed (?:loosely|lightly|firmly|tightly)_packed
`);

/** Describes a slice, piece or bunch rather than the food. */
export const PORTION_ADJECTIVE = createAlternation(String.raw`
  ${FILL_WORD} very thin thick fat plump long short tiny little huge nice decent hefty healthy leafy whole fresh peeled
  mini miniature standard regular individual wide square(?=_slice) [a-z]+_sized?
`);

export const PACKAGE_NOUN = createAlternation(`
  bag bottle box can carton container envelope jar package packet pack pkg pkt pot pouch sachet tin tube tub
`);

/** A countable portion or pack. */
export const PORTION_NOUN = `${createAlternation(String.raw`
  ${PACKAGE_NOUN} ball bar block branch bucket bulb bundle chunk cube disc disk drop ear glass head knob leaf leaves
  length link loaf loaves mug pat piece pc punnet rasher rib scoop sheet shot slab spear square stalk stem strip thumb
  wedge
`)}(?:e?s)?`;

/** An amount that cannot be scaled. */
export const VAGUE_NOUN = createAlternation(`
  bit dab dollop drizzle dusting glug grating grind grinding scattering shake slug smidgen splash spoonful sprinkle
  sprinkling squeeze squirt touch twist
`);

export const PREPARATION_ADVERB = createAlternation(`
  very finely roughly coarsely thinly thickly freshly lightly loosely firmly tightly well gently slightly just
`);

/**
 * Preparation that the cook does and that leaves the food the same food. Words that name another product, or change
 * its density, are absent: dried, ground, smoked, cooked, whipped.
 */
export const PREPARATION_WORD = createAlternation(`
  beaten chilled chopped cleaned cored cracked crumbled crushed cubed defrosted de_?seeded deveined diced drained grated
  halved hard_boiled hard_cooked heated hulled julienned mashed melted minced packed peeled quartered rinsed scrubbed
  seeded shaved shredded sieved sifted sliced slivered smashed snipped soft_boiled softened squeezed stemmed thawed torn
  toasted trimmed warmed washed whisked room_temperature
`);

/** Follows the name to say what is done to the food. */
export const PARTICIPLE = createAlternation(`
  ${PREPARATION_WORD} blanched boiled boned broken combined cooked cut dissolved divided juiced mixed pitted removed seasoned
  separated shelled skinned soaked split stoned zested
`);
