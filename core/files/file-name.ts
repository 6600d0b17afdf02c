/** A code point takes up to 4 bytes, and a file name is limited to 255 bytes. */
const MAX_BASE_NAME_CODE_POINTS = 56;
const DEFAULT_BASE_NAME = "Quoin";

/** Characters that a file system or a URI reserves, control characters and direction overrides. */
const UNSAFE_CHARACTERS =
  /[\\/:*?"<>|#%^`[\]{}\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/**
 * Returns a file name that is valid on every platform, from text that may come from the user.
 * `isoDate` is kept when `baseName` is truncated.
 *
 * @example createFileName("Plan A/B", "2027-01-15", "pdf") // "Plan A B 2027-01-15.pdf"
 */
export function createFileName(baseName: string, isoDate: string, extension: string): string {
  const singleLine = baseName.replace(UNSAFE_CHARACTERS, " ").replace(/\s+/g, " ");
  const safeBaseName = Array.from(singleLine)
    .filter((codePoint) => !LONE_SURROGATE.test(codePoint))
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join("")
    .replace(OUTER_DOTS_AND_SPACES, "");
  return `${safeBaseName || DEFAULT_BASE_NAME} ${isoDate}.${extension}`;
}
