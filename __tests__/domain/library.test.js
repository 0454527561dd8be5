import {
  createSuggestionSearch,
  listDistinctItems,
  toItemSuggestion,
} from '../../src/domain/library';

const NET_GBP = { currency: 'GBP', pricesIncludeTax: false };

function createSavedItem(fields) {
  return {
    matchKey: 'design',
    description: 'Design',
    details: 'Twelve layouts',
    unit: 'hours',
    unitPrice: 9500,
    billingPeriod: null,
    ...NET_GBP,
    ...fields,
  };
}

describe('toItemSuggestion', () => {
  test('offers the details, unit and price', () => {
    expect(toItemSuggestion(createSavedItem(), NET_GBP)).toEqual({
      description: 'Design',
      details: 'Twelve layouts',
      unit: 'hours',
      unitPrice: 9500,
      billingPeriod: null,
    });
  });

  test.each([
    { currency: 'EUR' },
    { pricesIncludeTax: true },
    { unitPrice: 0 },
  ])('offers no price from an item with %j', fields => {
    const suggestion = toItemSuggestion(createSavedItem(fields), NET_GBP);

    expect(suggestion.unitPrice).toBeNull();
  });
});

describe('listDistinctItems', () => {
  test.each([
    [['EUR', 'GBP', 'USD'], 'GBP'],
    [['EUR', 'USD'], 'EUR'],
  ])('of one item saved in %j, picks %s', (currencies, expectedCurrency) => {
    const savedItems = currencies.map(currency =>
      createSavedItem({ currency }),
    );

    expect(listDistinctItems(savedItems, NET_GBP)).toMatchObject([
      { currency: expectedCurrency },
    ]);
  });
});

describe('createSuggestionSearch', () => {
  const savedItems = ['logo design', 'page design', 'app design', 'design'].map(
    description => createSavedItem({ description, matchKey: description }),
  );

  function suggestDescriptions(query) {
    const findSuggestions = createSuggestionSearch('lineItems', savedItems);
    return findSuggestions(query).map(({ description }) => description);
  }

  test.each(['', 'des'])('offers the first three matches of %j', query => {
    expect(suggestDescriptions(query)).toEqual([
      'logo design',
      'page design',
      'app design',
    ]);
  });

  test('offers an exact match before newer matches', () => {
    expect(suggestDescriptions('Design ')).toEqual([
      'design',
      'logo design',
      'page design',
    ]);
  });
});
