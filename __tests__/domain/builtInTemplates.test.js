import {
  BUILT_IN_TEMPLATE_IDS,
  createBuiltInTemplate,
} from '../../src/domain/builtInTemplates';
import { LANGUAGES } from '../../src/domain/languages';
import { CONTENT_DEFAULTS } from '../../src/domain/proposal';
import { findExportIssues } from '../../src/domain/proposalIssues';
import { parseStructuredText } from '../../src/domain/structuredText';
import { getTranslator } from '../../src/i18n';

function listTemplates(language) {
  return BUILT_IN_TEMPLATE_IDS.map(templateId =>
    createBuiltInTemplate(templateId, getTranslator(language)),
  );
}

test('has six templates', () => {
  expect(listTemplates('en').map(({ name }) => name)).toEqual([
    'Website',
    'Brand design',
    'Consulting',
    'Marketing retainer',
    'Photography',
    'Renovation',
  ]);
});

test('has no prices', () => {
  const prices = listTemplates('en')
    .flatMap(({ content }) => content.lineItems)
    .map(({ unitPrice }) => unitPrice);

  expect(new Set(prices)).toEqual(new Set([0]));
});

describe.each(LANGUAGES)('%s', language => {
  const templates = listTemplates(language);

  test('leaves no translation key unresolved', () => {
    expect(JSON.stringify(templates)).not.toContain('templates.');
  });

  test.each(templates)(
    '$id has a scope of subheadings and bullets',
    ({ content }) => {
      const blockTypes = parseStructuredText(content.scope).map(
        ({ type }) => type,
      );

      expect([...new Set(blockTypes)]).toEqual(['heading', 'bullet']);
    },
  );

  test.each(templates)(
    '$id needs only a sender and a client',
    ({ content }) => {
      const issues = findExportIssues({ ...CONTENT_DEFAULTS, ...content });

      expect(issues.map(({ field }) => field)).toEqual([
        'profileId',
        'clientName',
      ]);
    },
  );
});
