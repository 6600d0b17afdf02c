const MARKUP_CHARACTERS = /[&<>"']/g;

export function escapeHtml(text: string): string {
  return text.replace(MARKUP_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}
