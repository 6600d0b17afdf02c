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
  for (const row of input.rows) {
    if (page.rows.length === MAX_ROWS_PER_PAGE || isOverflowing(tableHeaderHeight + row.height)) {
      startPage();
    }
    page.rows.push(row);
    usedHeight += row.height;
  }
  return pages;
}
