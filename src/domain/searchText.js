// Unicode gives these letters no decomposition.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

const APOSTROPHES = /['’ʼ´`]/g;
const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;
const COMBINING_MARKS = /\p{M}/gu;
// \p{So} keeps emoji searchable.
const PUNCTUATION = /[^\s\p{L}\p{N}\p{So}]/gu;

function foldNonAsciiRun(run) {
  return run
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter]);
}

// `normalize` is a slow native call under Hermes, so ASCII text skips it.
function foldText(text) {
  return text
    .replace(APOSTROPHES, '')
    .replace(NON_ASCII_RUNS, foldNonAsciiRun)
    .toLowerCase();
}

/** Removes case, accents and punctuation: "Müller-O’Neil Ltd." is "mulleroneil ltd". */
export function normalizeSearchText(text) {
  return foldText(text).replace(PUNCTUATION, '');
}

/** Returns the normalized runs of letters: "Müller-O’Neil 2" has "muller" and "oneil". */
export function listNormalizedWords(text) {
  return foldText(text).match(/\p{L}+/gu) ?? [];
}
