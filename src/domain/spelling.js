import Fuse from 'fuse.js';

const CORRECTABLE_WORD = /^\p{L}{4,}$/u;
const LETTERS_PER_ERROR = 4;
const LETTERS_PER_LENGTH_DIFFERENCE = 3;

function listSimilarLengthWords(word, vocabulary) {
  const maxDifference = word.length / LETTERS_PER_LENGTH_DIFFERENCE;
  return vocabulary.filter(
    ({ length }) => Math.abs(length - word.length) <= maxDifference,
  );
}

/** `substrings` hold only letters, so they need no escaping. */
function filterBySubstrings(words, substrings) {
  const pattern = new RegExp(substrings.join('|'));
  return words.filter(word => pattern.test(word));
}

/** Returns `word` with each pair of adjacent letters swapped. */
function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
}

function splitWord(word, partCount) {
  const partLength = word.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    word.slice(
      Math.round(index * partLength),
      Math.round((index + 1) * partLength),
    ),
  );
}

/** Returns Fuse results, closest first. */
function rankCandidates(word, candidates) {
  // n errors leave one of n + 1 parts intact, which rules out most candidates cheaply.
  const maxErrorCount = Math.floor(word.length / LETTERS_PER_ERROR);
  const parts = splitWord(word, maxErrorCount + 1);
  const fuse = new Fuse(filterBySubstrings(candidates, parts), {
    includeScore: true,
    threshold: 1 / LETTERS_PER_ERROR,
  });
  return fuse.search(word);
}

export function isCorrectableWord(word) {
  return CORRECTABLE_WORD.test(word);
}

/** Returns the words of `vocabulary` closest to a correctable `word`, among those that satisfy `isInUse`. */
export function findClosestWords(word, vocabulary, isInUse) {
  const candidates = listSimilarLengthWords(word, vocabulary);
  if (candidates.length === 0) return [];

  // Fuse counts a transposition as two errors, so "webiste" would be closer to "webster" than to "website".
  const transposedWords = filterBySubstrings(
    candidates,
    listTranspositions(word),
  ).filter(isInUse);
  if (transposedWords.length > 0) return transposedWords;

  const results = rankCandidates(word, candidates);
  const closestResult = results.find(({ item }) => isInUse(item));
  return results
    .filter(({ score }) => score === closestResult?.score)
    .map(({ item }) => item);
}
