import {
  createProposalSearch,
  createTextSearch,
  indexProposals,
} from '../../src/domain/search';

const SUMMARIES = [
  ['PR-0070', 'Website refresh', 'Acme Ltd'],
  ['PR-0017', 'Logo design', 'Acme Ltd'],
  ['PR-0007', 'Website-Relaunch', 'Müller & Söhne'],
  ['PR-0006', 'Annual report', "O'Neil Legal"],
  ['PR-0005', 'Destiny campaign', 'Webster Bank'],
  ['PR-0004', 'Straßenfest', 'Søren Łukasz'],
  ['PR-0003', 'Ремонт офиса', '株式会社山田 ☕'],
  ['PR-0002', '', ''],
].map(([number, title, clientName]) => ({ number, title, clientName }));

function searchNumbers(query, summaries = SUMMARIES) {
  return createProposalSearch(summaries)(query).map(({ number }) => number);
}

describe('matching', () => {
  test.each([
    ['PR-0007', ['PR-0007']],
    ['pr0007', ['PR-0007']],
    ['ＰＲ－０００７', ['PR-0007']],
    ['muller', ['PR-0007']],
    ['Mu\u0308ller', ['PR-0007']],
    ['O’Neil', ['PR-0006']],
    ['O´Neil', ['PR-0006']],
    ['oneil', ['PR-0006']],
    ['STRASSE', ['PR-0004']],
    ['sor luk', ['PR-0004']],
    ['РЕМОНТ', ['PR-0003']],
    ['山田', ['PR-0003']],
    ['☕', ['PR-0003']],
    ['acme website', ['PR-0070']],
    ['  website\u00a0ACME ', ['PR-0070']],
    ['launch', ['PR-0007']],
  ])('%j finds %j', (query, expectedNumbers) => {
    expect(searchNumbers(query)).toEqual(expectedNumbers);
  });

  test.each(['', '  ', '&', '.*('])(
    '%j has no words, and finds everything',
    query => {
      expect(searchNumbers(query)).toHaveLength(8);
    },
  );

  test('keeps the given order', () => {
    expect(searchNumbers('web')).toEqual(['PR-0070', 'PR-0007', 'PR-0005']);
  });

  test('counts toward maxCount only the matches of every word', () => {
    expect(createProposalSearch(SUMMARIES)('acme logo', 1)).toMatchObject([
      { number: 'PR-0017' },
    ]);
  });

  test('requires every word in the same proposal', () => {
    expect(searchNumbers('acme report')).toEqual([]);
  });

  test('does not match one word across two fields', () => {
    expect(searchNumbers('ltdpr0070')).toEqual([]);
  });

  test('treats a null text as empty', () => {
    const searchClients = createTextSearch(
      [{ name: 'Acme', email: null }],
      Object.values,
    );

    expect(searchClients('null')).toEqual([]);
  });
});

describe('a list of several chunks', () => {
  const records = Array.from({ length: 100 }, (_value, index) => ({
    index,
    name: [0, 31, 32, 99].includes(index) ? 'Acme' : 'Harbor',
  }));

  test.each([
    [undefined, [0, 31, 32, 99]],
    [3, [0, 31, 32]],
    [1, [0]],
  ])('with maxCount=%s finds the indexes %j', (maxCount, expectedIndexes) => {
    const searchRecords = createTextSearch(records, ({ name }) => [name]);

    const matches = searchRecords('acme', maxCount);

    expect(matches.map(({ index }) => index)).toEqual(expectedIndexes);
  });
});

describe('typos', () => {
  test.each([
    ['webiste', ['PR-0070', 'PR-0007']],
    ['desgin', ['PR-0017']],
    ['lgoo', ['PR-0017']],
    ['anual', ['PR-0006']],
    ['raport', ['PR-0006']],
    ['mueller', ['PR-0007']],
    ['kampaing', ['PR-0005']],
    ['acme webiste', ['PR-0070']],
  ])('%j finds %j', (query, expectedNumbers) => {
    expect(searchNumbers(query)).toEqual(expectedNumbers);
  });

  test.each([
    ['has under four letters', 'ldt'],
    ['has a digit', 'PR-0008'],
    ['is close to no word', 'zeppelin'],
    ['is close only to part of a much longer word', 'cemp'],
    ['is a long paste', 'x'.repeat(20000)],
  ])('a word that %s is not corrected', (_reason, query) => {
    expect(searchNumbers(query)).toEqual([]);
  });

  describe('among similar names', () => {
    const summaries = ['Anderson', 'Andersen', 'Andersan'].map(
      (clientName, index) => ({
        number: `PR-${index + 1}`,
        title: '',
        clientName,
      }),
    );

    test('a word that matches is not corrected', () => {
      expect(searchNumbers('andersen', summaries)).toEqual(['PR-2']);
    });

    test('equally close words all match', () => {
      expect(searchNumbers('andersin', summaries)).toEqual([
        'PR-1',
        'PR-2',
        'PR-3',
      ]);
    });

    test('only the closest word matches', () => {
      expect(searchNumbers('amderson', summaries)).toEqual(['PR-1']);
    });

    test('a word of a deleted proposal is no longer the closest', () => {
      indexProposals(summaries);

      expect(searchNumbers('amderson', summaries.slice(1))).toEqual([
        'PR-2',
        'PR-3',
      ]);
    });
  });
});

describe('indexing', () => {
  const clients = [{ name: 'Acme' }, { name: 'Harbor' }];

  test('reads no record before the first word is typed', () => {
    const getSearchTexts = jest.fn(Object.values);

    createTextSearch(clients, getSearchTexts)('');

    expect(getSearchTexts).not.toHaveBeenCalled();
  });

  test('reads only the new record after a write', () => {
    const getSearchTexts = jest.fn(Object.values);
    const newClient = { name: 'Kiln' };
    createTextSearch(clients, getSearchTexts)('habror');
    getSearchTexts.mockClear();

    createTextSearch([newClient, ...clients], getSearchTexts)('habror');

    expect(new Set(getSearchTexts.mock.calls.flat())).toEqual(
      new Set([newClient]),
    );
  });
});
