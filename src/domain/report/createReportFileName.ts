/** Reserved by a file system or by URIs, plus control and text-direction characters. */
const UNSAFE_CHARACTERS = /[<>:"|?*%#^`[\]{}\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;
const FALLBACK_NAME = 'Box fill report';

/** A 60-character title is at most 240 bytes, so the name is within the 255-byte limit. */
export function createReportFileName(title: string): string {
  const baseName = title
    .replace(/[/\\]/g, '_')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_NAME}.pdf`;
}
