import { MAX_TAGLINE_LENGTH } from '../recipes/limits';
import { parseDetailLine, type RecipeDetail, type RecipeYield } from './parse-detail-line';
import { findSentenceEndIndex } from './split-text';

interface RecipeHeader {
  title: string;
  tagline: string;
  servings: number | null;
  yieldLabel: string;
  /** The paragraphs that do not fit in `tagline`. */
  overflow: string[];
}

const DETAIL_SEPARATOR = ' · ';
const TITLE_YIELD_PATTERN = /^(.+?) ?(?:\((.+)\)|[,–—-] ((?:serves|makes) .+))$/i;

/** Takes the yield out of a title such as "Scones (makes 8)". */
function splitTitle(titleText: string): { title: string; titleDetails: RecipeDetail[] } {
  const text = titleText.replace(/^(?:title|recipe): /i, '').replace(/ ?:$/, '');
  const [, title = '', suffix = ''] = TITLE_YIELD_PATTERN.exec(text) ?? [];
  const titleDetails = parseDetailLine(suffix);
  return { title: titleDetails.length > 0 ? title : text, titleDetails };
}

/** "Servings: 16" adds nothing to "Yield: 16 brownies". */
function isImpliedBy(recipeYield: RecipeYield | null, other: RecipeYield | null): boolean {
  return (
    recipeYield !== null &&
    recipeYield.servings === other?.servings &&
    ['', other.yieldLabel].includes(recipeYield.yieldLabel)
  );
}

function selectYield(details: RecipeDetail[]): RecipeYield | null {
  const [first = null, ...others] = details.flatMap((detail) => detail.recipeYield ?? []);
  return others.find((other) => isImpliedBy(first, other)) ?? first;
}

/** `tagline` holds the opening sentences, then the times, as far as `MAX_TAGLINE_LENGTH` allows. */
export function buildRecipeHeader(titleText: string, paragraphs: string[], bodyDetails: RecipeDetail[]): RecipeHeader {
  const { title, titleDetails } = splitTitle(titleText);
  const details = [...titleDetails, ...bodyDetails];
  const recipeYield = selectYield(details);
  const detailText = details
    .filter((detail) => !detail.isYieldComplete || !isImpliedBy(detail.recipeYield, recipeYield))
    .map((detail) => detail.text)
    .join(DETAIL_SEPARATOR);

  const [firstParagraph = '', ...otherParagraphs] = paragraphs;
  const summaryEndIndex = findSentenceEndIndex(firstParagraph, MAX_TAGLINE_LENGTH);
  const summary = firstParagraph.slice(0, summaryEndIndex);
  const fullTagline = [summary, detailText].filter(Boolean).join(DETAIL_SEPARATOR);
  const isWithinLimit = fullTagline.length <= MAX_TAGLINE_LENGTH;
  const overflow = [firstParagraph.slice(summaryEndIndex).trim(), ...otherParagraphs, isWithinLimit ? '' : detailText];

  return {
    title,
    tagline: isWithinLimit ? fullTagline : summary,
    servings: recipeYield?.servings ?? null,
    yieldLabel: recipeYield?.yieldLabel ?? '',
    overflow: overflow.filter(Boolean),
  };
}
