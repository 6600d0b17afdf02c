export const DECIMALS_OPTIONS = [0, 2, 4, 6] as const;

export const SEPARATORS = ["period", "comma"] as const;
export type Separator = (typeof SEPARATORS)[number];

/** CHN evaluates left to right; ALG applies operator precedence and parentheses. */
export const EVALUATION_MODES = ["CHN", "ALG"] as const;
export type EvaluationMode = (typeof EVALUATION_MODES)[number];

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface NumberFormat {
  readonly decimals: number;
  readonly separator: Separator;
}
