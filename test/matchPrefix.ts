/** Matches an accessible name that starts with the whole words in `prefix`. */
export function matchPrefix(prefix) {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[,. ])`);
}
