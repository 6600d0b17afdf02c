import { sum } from "d3-array";

/** Markup that is never split across pages, with an upper bound of its height in CSS pixels. */
export interface Block {
  readonly html: string;
  readonly height: number;
}

export interface PageContent {
  readonly blocks: readonly Block[];
  readonly rows: readonly Block[];
}

interface PaginationInput {
  readonly blocks: readonly Block[];
  readonly rows: readonly Block[];
  /** Taken on each page that has rows. */
  readonly tableHeaderHeight: number;
  readonly availableHeight: number;
}

const MAX_ROWS_PER_PAGE = 40;
/** A table starts on the next page unless this many of its rows fit under the blocks. */
const MIN_OPENING_ROWS = 4;

/** Fills pages with `blocks` and then `rows`. Returns at least one page, and no empty later page. */
export function paginate(input: PaginationInput): PageContent[] {
  const { tableHeaderHeight, availableHeight } = input;
  let page = { blocks: [] as Block[], rows: [] as Block[] };
  let usedHeight = 0;
  const pages = [page];

  const startPage = (): void => {
    page = { blocks: [], rows: [] };
    usedHeight = 0;
    pages.push(page);
  };
  const isOverflowing = (height: number): boolean =>
    usedHeight > 0 && usedHeight + height > availableHeight;

  for (const block of input.blocks) {
    if (isOverflowing(block.height)) startPage();
    page.blocks.push(block);
    usedHeight += block.height;
  }
  const openingHeight = sum(input.rows.slice(0, MIN_OPENING_ROWS), (row) => row.height);
  if (input.rows.length > 0 && isOverflowing(tableHeaderHeight + openingHeight)) startPage();
  for (const row of input.rows) {
    if (page.rows.length === MAX_ROWS_PER_PAGE || isOverflowing(tableHeaderHeight + row.height)) {
      startPage();
    }
    page.rows.push(row);
    usedHeight += row.height;
  }
  return pages;
}
