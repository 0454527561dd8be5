import { LINE_ITEM_DEFAULTS } from './proposal';

// The texts of a line are under `templates.builtIn.<templateId>.items.<key>`.
// `unit` and `sectionId` are translation keys too.
const LINES_BY_TEMPLATE_ID = {
  website: [
    { key: 'discovery', sectionId: 'design' },
    { key: 'pageDesign', sectionId: 'design', quantity: '6', unit: 'pages' },
    { key: 'development', sectionId: 'build' },
    { key: 'launch', sectionId: 'build' },
    {
      key: 'copywriting',
      sectionId: 'build',
      quantity: '6',
      unit: 'pages',
      isOptional: true,
    },
    {
      key: 'maintenance',
      sectionId: 'build',
      billingPeriod: 'month',
      isOptional: true,
    },
  ],
  brandDesign: [
    { key: 'strategy' },
    { key: 'logo' },
    { key: 'identity' },
    { key: 'guidelines' },
    { key: 'stationery', isOptional: true },
  ],
  consulting: [
    { key: 'interviews', quantity: '3', unit: 'days' },
    { key: 'analysis', quantity: '4', unit: 'days' },
    { key: 'roadmap', quantity: '3', unit: 'days' },
    { key: 'workshop' },
    { key: 'support', quantity: '12', unit: 'hours', isOptional: true },
  ],
  marketingRetainer: [
    { key: 'audit' },
    { key: 'content', billingPeriod: 'month' },
    { key: 'socialMedia', billingPeriod: 'month' },
    { key: 'advertising', billingPeriod: 'month' },
    { key: 'reporting', billingPeriod: 'month' },
  ],
  photography: [
    { key: 'planning' },
    { key: 'shoot', quantity: '6', unit: 'hours' },
    { key: 'retouching', quantity: '30', unit: 'images' },
    { key: 'license' },
    { key: 'expressDelivery', isOptional: true },
  ],
  renovation: [
    { key: 'protection', sectionId: 'preparation' },
    { key: 'demolition', sectionId: 'preparation' },
    { key: 'plumbing', sectionId: 'installation' },
    { key: 'electrical', sectionId: 'installation' },
    { key: 'walls', sectionId: 'finishing' },
    { key: 'flooring', sectionId: 'finishing' },
    { key: 'handover', sectionId: 'finishing' },
  ],
};

export const BUILT_IN_TEMPLATE_IDS = Object.keys(LINES_BY_TEMPLATE_ID);

/** Returns the template in the language of `t`. It has no prices, terms, taxes or document options. */
export function createBuiltInTemplate(templateId, t) {
  const translate = key => t(`templates.builtIn.${templateId}.${key}`);
  const lines = LINES_BY_TEMPLATE_ID[templateId];
  const sectionIds = new Set(lines.flatMap(line => line.sectionId ?? []));

  return {
    id: templateId,
    isBuiltIn: true,
    name: translate('name'),
    summary: translate('summary'),
    content: {
      title: translate('title'),
      intro: translate('intro'),
      scope: translate('scope'),
      sections: [...sectionIds].map(id => ({
        id,
        title: translate(`sections.${id}`),
      })),
      lineItems: lines.map(({ key, unit, ...fields }) => ({
        ...LINE_ITEM_DEFAULTS,
        ...fields,
        description: translate(`items.${key}.description`),
        details: translate(`items.${key}.details`),
        unit: unit ? t(`templates.units.${unit}`) : null,
      })),
    },
  };
}
