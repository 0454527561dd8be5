import { listNormalizedWords, normalizeSearchText } from './searchText';
import { findClosestWords, isCorrectableWord } from './spelling';

const CHUNK_SIZE = 32;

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

/** Groups `records` under their joined text, so that one `includes` call can rule out a whole group. */
function createChunks(records, getText) {
  const chunks = [];
  for (let index = 0; index < records.length; index += CHUNK_SIZE) {
    const chunkRecords = records.slice(index, index + CHUNK_SIZE);
    chunks.push({
      records: chunkRecords,
      text: chunkRecords.map(getText).join(' '),
    });
  }
  return chunks;
}

function includesAnyTerm(text, terms) {
  return terms.some(term => text.includes(term));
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
  let chunks;
  let vocabulary;
  const isInUse = word => chunks.some(({ text }) => text.includes(word));

  function correctWord(word) {
    vocabulary ??= getVocabulary(records);
    return findClosestWords(word, vocabulary, isInUse);
  }

  /** Returns the terms of which a record must contain one to match `word`. */
  function getTerms(word) {
    if (!termsByWord.has(word)) {
      const isTypo = isCorrectableWord(word) && !isInUse(word);
      termsByWord.set(word, isTypo ? correctWord(word) : [word]);
    }
    return termsByWord.get(word);
  }

  /** Returns the chunks or records whose text matches every word. */
  function filterByWords(values, getValueText, words) {
    let matches = values;
    for (const word of words) {
      if (matches.length === 0) break;
      const terms = getTerms(word);
      matches = matches.filter(value =>
        includesAnyTerm(getValueText(value), terms),
      );
    }
    return matches;
  }

  return function searchRecords(query, maxCount = Infinity) {
    const words = new Set(normalizeSearchText(query).match(/\S+/g));
    if (words.size === 0) return records.slice(0, maxCount);

    chunks ??= createChunks(records, getText);
    const matches = [];
    for (const chunk of filterByWords(chunks, ({ text }) => text, words)) {
      if (matches.length >= maxCount) break;
      matches.push(...filterByWords(chunk.records, getText, words));
    }
    return matches.slice(0, maxCount);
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
