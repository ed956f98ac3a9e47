export const MAX_TITLE_LENGTH = 100;
export const MAX_TAGLINE_LENGTH = 140;
export const MAX_YIELD_LABEL_LENGTH = 30;
export const MAX_ROW_TEXT_LENGTH = 2000;
export const MAX_INGREDIENT_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 200;
export const MAX_ROW_COUNT = 500;
/** Android writes a larger storage value but cannot read it back: its SQLite cursor window holds 2 MB. */
export const MAX_STORED_VALUE_BYTES = 1_900_000;

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 1000;

/** Stored recipes allowed without Plus. The examples do not count. */
export const FREE_RECIPE_LIMIT = 5;
