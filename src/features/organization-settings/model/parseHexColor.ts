/** Returns "#RRGGBB" for six hex digits with or without "#", and otherwise null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}
