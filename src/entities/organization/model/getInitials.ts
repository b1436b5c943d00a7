/** The first character of the first and of the last word. */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial = '']) => initial.toUpperCase());
  return [...initials.slice(0, 1), ...initials.slice(1).slice(-1)].join('');
}
