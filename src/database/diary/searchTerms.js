import { normalizeSearchText } from '../../utils/searchText';

const MAX_TERM_LENGTH = 16;
// Emoji, and scripts written without spaces, are indexed one character at a time.
const SINGLE_CHARACTER_WORD =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Extended_Pictographic}]/gu;
const WORD = /[\p{L}\p{N}\p{Extended_Pictographic}]+/gu;
const COMBINING_MARK = /\p{M}/gu;
const LETTERS_AFTER_DIGIT = /(\d)([a-z])/g;

/** Returns each distinct word of text as an array of code points. */
const splitWords = text => {
  const words = normalizeSearchText(text)
    .replace(COMBINING_MARK, '')
    .replace(LETTERS_AFTER_DIGIT, '$1 $2')
    .replace(SINGLE_CHARACTER_WORD, ' $& ')
    .match(WORD);
  return [...new Set(words)].map(word => [...word].slice(0, MAX_TERM_LENGTH));
};

/** Returns the terms that an entry must all have in order to match searchText. */
export const getQueryTerms = searchText =>
  splitWords(searchText).map(characters => characters.join(''));

/** Returns every prefix of every word, so that a search is an equality lookup. */
export const getEntryTerms = ({ title, dose, body }) => {
  const prefixes = splitWords([title, dose, body].join(' ')).flatMap(
    characters =>
      characters.map((_, index) => characters.slice(0, index + 1).join('')),
  );
  return [...new Set(prefixes)];
};
