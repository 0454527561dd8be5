import { createWebsiteRedesignSample } from '../samples/websiteRedesign';

export const WORKSHOPS_PROFILE = {
  name: 'Northline Workshops',
  addressLines: ['8 Foundry Lane, Leeds LS1 5AA'],
  email: 'workshops@northline.example',
  currency: 'EUR',
  taxNote: 'VAT is accounted for by the client under the reverse charge.',
};

// Name: [contact, e-mail domain, address].
const CLIENTS = {
  'Alder Dental': ['Priya Nair', 'alder', '3 Park Row\nLeeds LS1 5HD'],
  'Atelier Brume': ['Camille Roy', 'brume', '18 rue Mercière\n69002 Lyon'],
  'Fern Bikes': ['Tom Whitlock', 'fern', '52 Canal Road\nYork YO1 7LF'],
  'Hartwell Gardens': [
    'Ruth Hartwell',
    'hartwell',
    'Orchard Lane\nRipon HG4 2AB',
  ],
  'Kiln Bakery': ['Sam Adeyemi', 'kiln', '7 Market Place\nOtley LS21 3AQ'],
  'Lantern Tools': [
    'Iris Chen',
    'lantern',
    '90 Steel Street\nSheffield S3 8GG',
  ],
  'Oak Legal': ['Daniel Marsh', 'oak', '1 Temple Court\nManchester M2 4WU'],
};

const RATE_CARD = {
  workshop: {
    description: 'Research workshop',
    unit: 'days',
    unitPrice: 900_00,
  },
  design: {
    description: 'Concept and design',
    unit: 'days',
    unitPrice: 600_00,
  },
  development: { description: 'Development', unit: 'days', unitPrice: 700_00 },
  copywriting: { description: 'Copywriting', unit: 'pages', unitPrice: 150_00 },
  production: {
    description: 'Photo and video production',
    unit: 'days',
    unitPrice: 800_00,
  },
};

// [title, client, status, days since creation, days until the decision, quantities], oldest first.
const HISTORY_ROWS = [
  [
    'Menu and packaging',
    'Kiln Bakery',
    'Accepted',
    150,
    5,
    { design: 5, copywriting: 5 },
  ],
  [
    'Practice website',
    'Alder Dental',
    'Accepted',
    125,
    8,
    { design: 4, development: 4 },
  ],
  [
    'Client portal',
    'Oak Legal',
    'Declined',
    118,
    10,
    { workshop: 2, development: 3 },
  ],
  [
    'Autumn catalogue',
    'Hartwell Gardens',
    'Accepted',
    110,
    3,
    { design: 3, production: 2 },
  ],
  [
    'Online shop',
    'Fern Bikes',
    'Accepted',
    88,
    6,
    { design: 4, development: 5 },
  ],
  [
    'Design sprint training',
    'Atelier Brume',
    'Declined',
    75,
    7,
    { workshop: 3 },
  ],
  [
    'Trade show stand',
    'Lantern Tools',
    'Accepted',
    64,
    4,
    { design: 6, production: 2 },
  ],
  [
    'Garden planner',
    'Hartwell Gardens',
    'Accepted',
    55,
    9,
    { workshop: 2, development: 6 },
  ],
  [
    'Patient newsletter',
    'Alder Dental',
    'Accepted',
    36,
    2,
    { design: 3, copywriting: 12 },
  ],
  [
    'Annual report',
    'Oak Legal',
    'Declined',
    30,
    8,
    { design: 2, copywriting: 4 },
  ],
  [
    'Dealer locator',
    'Lantern Tools',
    'Accepted',
    29,
    6,
    { development: 5, copywriting: 9 },
  ],
  [
    'Product launch film',
    'Lantern Tools',
    'Sent',
    24,
    null,
    { design: 2, production: 5 },
  ],
  [
    'Brand identity',
    'Kiln Bakery',
    'Accepted',
    9,
    4,
    { workshop: 2, design: 4, production: 2 },
  ],
  ['Accessibility course', 'Atelier Brume', 'Draft', 6, null, { workshop: 2 }],
  [
    'Spring campaign',
    'Fern Bikes',
    'Sent',
    4,
    null,
    { design: 4, copywriting: 8 },
  ],
  [
    'Booking app',
    'Alder Dental',
    'Draft',
    1,
    null,
    { design: 5, development: 6 },
  ],
];

const EXTRAS_BY_TITLE = {
  'Brand identity': { isSigned: true },
  'Spring campaign': { validityDays: 6 },
};

function toHistoryEntry([
  title,
  clientName,
  status,
  ageInDays,
  decisionDays,
  quantities,
]) {
  const [clientContact, emailDomain, clientAddress] = CLIENTS[clientName];
  return {
    status,
    ageInDays,
    decisionDays,
    isWorkshop: clientName === 'Atelier Brume',
    ...EXTRAS_BY_TITLE[title],
    content: {
      title,
      clientName,
      clientContact,
      clientEmail: `office@${emailDomain}.example`,
      clientAddress,
      intro: `Thank you for talking us through your plans. This proposal sets out what we will deliver for ${clientName} and what it costs.`,
      lineItems: Object.entries(quantities).map(([service, quantity]) => ({
        ...RATE_CARD[service],
        quantity: String(quantity),
      })),
    },
  };
}

/** Five months of a small studio's proposals, oldest first. */
export const DEMO_HISTORY = [
  ...HISTORY_ROWS.map(toHistoryEntry),
  {
    status: 'Sent',
    ageInDays: 0,
    templateName: 'Online store',
    content: createWebsiteRedesignSample().content,
  },
];
