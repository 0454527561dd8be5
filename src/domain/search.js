import { listNormalizedWords, normalizeSearchText } from './searchText';
import { findClosestWords, isCorrectableWord } from './spelling';

/** Reads each record when a query first needs it, and caches the result by the record's identity. */
function createSearchIndex(getSearchTexts) {
  const textsByRecord = new WeakMap();
  const tokenizedRecords = new WeakSet();
  const vocabulary = new Set();
  const joinTexts = record => getSearchTexts(record).join(' ');

  return {
    getText(record) {
      let text = textsByRecord.get(record);
      if (text === undefined) {
        text = normalizeSearchText(joinTexts(record));
        textsByRecord.set(record, text);
      }
      return text;
    },

    /** Returns the distinct words of `records` and of all records passed before. */
    getVocabulary(records) {
      for (const record of records) {
        if (tokenizedRecords.has(record)) continue;
        tokenizedRecords.add(record);
        for (const word of listNormalizedWords(joinTexts(record)))
          vocabulary.add(word);
      }
      return [...vocabulary];
    },
  };
}

const indexesByGetter = new WeakMap();

function getSearchIndex(getSearchTexts) {
  if (!indexesByGetter.has(getSearchTexts))
    indexesByGetter.set(getSearchTexts, createSearchIndex(getSearchTexts));
  return indexesByGetter.get(getSearchTexts);
}

/** Like `values.filter(predicate)`, but stops at the `maxCount`th match. */
function filterWithLimit(values, predicate, maxCount) {
  const matches = [];
  for (const value of values) {
    if (matches.length === maxCount) break;
    if (predicate(value)) matches.push(value);
  }
  return matches;
}

/**
 * Returns `searchRecords(query, maxCount)`, which returns, in their given order,
 * the records whose texts contain every word of `query`, up to the optional
 * `maxCount`. A word that no record contains is treated as a typo.
 *
 * `getSearchTexts(record)` returns an array of strings or nulls. Searches with
 * the same function share one index, so records must be immutable.
 */
export function createTextSearch(records, getSearchTexts) {
  const { getText, getVocabulary } = getSearchIndex(getSearchTexts);
  const termsByWord = new Map();
  const isInUse = word =>
    records.some(record => getText(record).includes(word));

  /** Returns the terms of which a record must contain one to match `word`. */
  function getTerms(word) {
    if (!termsByWord.has(word)) {
      const isTypo = isCorrectableWord(word) && !isInUse(word);
      termsByWord.set(
        word,
        isTypo
          ? findClosestWords(word, getVocabulary(records), isInUse)
          : [word],
      );
    }
    return termsByWord.get(word);
  }

  return function searchRecords(query, maxCount = Infinity) {
    const words = [...new Set(normalizeSearchText(query).match(/\S+/g))];
    let matches = records;
    for (const word of words) {
      const terms = getTerms(word);
      if (terms.length === 0 || matches.length === 0) return [];
      matches = filterWithLimit(
        matches,
        record => {
          const text = getText(record);
          return terms.some(term => text.includes(term));
        },
        word === words.at(-1) ? maxCount : Infinity,
      );
    }
    return matches.length > maxCount ? matches.slice(0, maxCount) : matches;
  };
}

function getProposalTexts({ title, clientName, number }) {
  return [title, clientName, number];
}

export function createProposalSearch(summaries) {
  return createTextSearch(summaries, getProposalTexts);
}

/** Does ahead of time the work that the first query over `summaries` would do. */
export function indexProposals(summaries) {
  const { getText, getVocabulary } = getSearchIndex(getProposalTexts);
  summaries.forEach(getText);
  getVocabulary(summaries);
}
