export const MAX_INPUT_DIGITS = 15;
export const MAX_EXPRESSION_TOKENS = 200;
export const MAX_OPEN_PARENTHESES = 20;
export const MEMORY_REGISTER_COUNT = 10;

export const MAX_PERIODS_PER_YEAR = 1_000_000_000;
export const MAX_SCHEDULE_PERIODS = 1200;
export const MAX_CASH_FLOW_ROWS = 100;
export const MAX_CASH_FLOW_REPEAT_COUNT = 99;

export const MAX_DATA_POINTS = 5000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export const MAX_SAVED_NAME_LENGTH = 40;
export const MAX_SCALE_NAME_LENGTH = 30;

export const MAX_HISTORY_ENTRIES = 1000;
export const MAX_SUMMARY_LENGTH = 120;
