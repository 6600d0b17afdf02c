import type { PageGeometry } from "@/core/files/file-gateway";

export const PAPERS = {
  letter: { name: "Letter", width: 612, height: 792, margin: 36 },
  a4: { name: "A4", width: 595, height: 842, margin: 36 },
} as const;

export interface Paper extends PageGeometry {
  readonly name: string;
}

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const PIXELS_PER_POINT = 96 / 72;

/** The share of the printable height that a page fills. A full page can add a blank one. */
const PAGE_FILL_RATIO = 0.98;

export function getPaperForRegion(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? "") ? PAPERS.letter : PAPERS.a4;
}

/** Returns the size of a page's content in CSS pixels. */
export function getContentSize({ width, height, margin }: Paper): {
  readonly width: number;
  readonly height: number;
} {
  return {
    width: Math.floor((width - 2 * margin) * PIXELS_PER_POINT),
    height: Math.floor((height - 2 * margin) * PIXELS_PER_POINT * PAGE_FILL_RATIO),
  };
}
