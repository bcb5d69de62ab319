export const CODE_LENGTH = 8;

// Two groups of four from the code alphabet, which omits 0, 1, I, L and O.
const CODE_PATTERN = /\b[2-9A-HJKMNP-Z]{4}[- ]?[2-9A-HJKMNP-Z]{4}\b/;

/**
 * Reduces typed or pasted `text` to at most CODE_LENGTH upper-case characters.
 * When `text` is a whole message, the code inside it is extracted.
 */
export const normalizeCode = text => {
  const normalizedText = text.normalize('NFKC');
  const upperCaseText = normalizedText.toUpperCase();
  const match =
    normalizedText.match(CODE_PATTERN) ?? upperCaseText.match(CODE_PATTERN);
  return (match?.[0] ?? upperCaseText)
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
};
