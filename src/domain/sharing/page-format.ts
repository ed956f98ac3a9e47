/** In points. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

const MARGIN = 42;
const A4: PageFormat = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageFormat = { width: 612, height: 792, margin: MARGIN };

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getPageFormat(regionCode: string | null): PageFormat {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
