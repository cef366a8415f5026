const MAX_TITLE_LENGTH = 60;

type ParsedTitle = { title: string } | { errorMessage: string };

/** Trims `text` and checks its length in code points. Text that is too long is never cut. */
export function parseTitle(text: string): ParsedTitle {
  const title = text.trim();
  const length = Array.from(title).length;
  if (length === 0) return { errorMessage: 'Enter a title.' };
  if (length > MAX_TITLE_LENGTH) {
    return { errorMessage: `Use ${MAX_TITLE_LENGTH} characters or fewer. This has ${length}.` };
  }
  return { title };
}
