const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns text in lower case, without accents and with single spaces. */
export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** Returns whether text contains every word of query, ignoring case and accents. */
export const matchesSearchQuery = (text, query) => {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every(word => normalizedText.includes(word));
};
