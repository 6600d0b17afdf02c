const MARKUP_CHARACTERS = /[&<>"']/g;

/** Escapes `text` for HTML or SVG, as content or as an attribute value. */
export function escapeMarkup(text: string): string {
  return text.replace(MARKUP_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}
