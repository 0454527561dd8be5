// Amounts are INTEGER minor units. Quantities and rates are TEXT, so they stay exact.
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  numberPrefix TEXT NOT NULL DEFAULT 'PR-' CHECK (length(numberPrefix) <= 20),
  nextNumber INTEGER NOT NULL DEFAULT 1 CHECK (nextNumber >= 1),
  dateFormat TEXT NOT NULL DEFAULT 'PP',
  language TEXT,
  appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
  cachedIsPremium INTEGER NOT NULL DEFAULT 0 CHECK (cachedIsPremium IN (0, 1)),
  premiumCheckedAt TEXT,
  lastBackupAt TEXT,
  firstChangeSinceBackupAt TEXT,
  backupReminderDismissedAt TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE issuedNumber (number TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE companyProfile (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  logoUri TEXT,
  addressLines TEXT NOT NULL CHECK (json_type(addressLines) = 'array'),
  taxId TEXT,
  email TEXT,
  phone TEXT,
  website TEXT,
  currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
  defaultTaxRate TEXT NOT NULL CHECK (CAST(defaultTaxRate AS REAL) BETWEEN 0 AND 100),
  taxName TEXT,
  secondTaxName TEXT,
  secondTaxRate TEXT CHECK (CAST(secondTaxRate AS REAL) BETWEEN 0 AND 100),
  pricesIncludeTax INTEGER NOT NULL CHECK (pricesIncludeTax IN (0, 1)),
  taxNote TEXT,
  defaultTerms TEXT,
  paymentDetails TEXT,
  brandColor TEXT NOT NULL,
  legalFooter TEXT,
  lastDocumentOptions TEXT CHECK (json_type(lastDocumentOptions) = 'object'),
  isDefault INTEGER NOT NULL CHECK (isDefault IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX defaultProfile ON companyProfile (isDefault) WHERE isDefault;

-- The columns that lists read come first, so long texts are not paged in with them.
CREATE TABLE proposal (
  id TEXT PRIMARY KEY,
  number TEXT NOT NULL UNIQUE REFERENCES issuedNumber,
  profileId TEXT NOT NULL REFERENCES companyProfile,
  status TEXT NOT NULL CHECK (status IN ('Draft', 'Sent', 'Accepted', 'Declined')),
  wizardStep INTEGER NOT NULL CHECK (wizardStep BETWEEN 1 AND 5),
  isSavedToLibrary INTEGER NOT NULL CHECK (isSavedToLibrary IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  sentAt TEXT CHECK ((sentAt IS NULL) = (status = 'Draft')),
  decidedAt TEXT CHECK ((decidedAt IS NULL) = (status IN ('Draft', 'Sent'))),
  validUntil TEXT CHECK (validUntil IS date(validUntil)),
  currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
  subtotal INTEGER NOT NULL CHECK (subtotal >= 0),
  discountTotal INTEGER NOT NULL CHECK (discountTotal >= 0),
  taxTotal INTEGER NOT NULL CHECK (taxTotal >= 0),
  total INTEGER NOT NULL CHECK (total BETWEEN 0 AND 1e14),
  displayTotals TEXT NOT NULL CHECK (json_type(displayTotals) = 'array'),
  -- A draft's text is stored as typed, even when it is incomplete or too long.
  title TEXT NOT NULL CHECK (status = 'Draft' OR title <> ''),
  clientName TEXT NOT NULL CHECK (status = 'Draft' OR clientName <> ''),
  clientContact TEXT,
  clientEmail TEXT,
  clientAddress TEXT,
  clientPhone TEXT,
  clientTaxId TEXT,
  taxRate TEXT NOT NULL CHECK (CAST(taxRate AS REAL) BETWEEN 0 AND 100),
  taxName TEXT,
  secondTaxName TEXT,
  secondTaxRate TEXT CHECK (CAST(secondTaxRate AS REAL) BETWEEN 0 AND 100),
  pricesIncludeTax INTEGER NOT NULL CHECK (pricesIncludeTax IN (0, 1)),
  taxNote TEXT,
  overallDiscountPct TEXT CHECK (CAST(overallDiscountPct AS REAL) BETWEEN 0 AND 100),
  overallDiscountAmount INTEGER CHECK (overallDiscountAmount BETWEEN 0 AND 1e14),
  installments TEXT NOT NULL CHECK (json_array_length(installments) <= 12),
  sections TEXT NOT NULL CHECK (json_type(sections) = 'array'),
  documentOptions TEXT NOT NULL CHECK (json_type(documentOptions) = 'object'),
  senderSnapshot TEXT CHECK (json_type(senderSnapshot) = 'object'),
  intro TEXT,
  scope TEXT,
  terms TEXT,
  paymentDetails TEXT,
  notes TEXT,
  CHECK (overallDiscountPct IS NULL OR overallDiscountAmount IS NULL)
) STRICT;
CREATE INDEX proposalByUpdate ON proposal (updatedAt, number);
CREATE INDEX proposalByProfile ON proposal (profileId);
CREATE INDEX proposalByStatus ON proposal (status, currency, decidedAt, sentAt, total);
CREATE INDEX proposalByLogo ON proposal (senderSnapshot ->> '$.logoUri');

CREATE TABLE lineItem (
  id TEXT PRIMARY KEY,
  proposalId TEXT NOT NULL REFERENCES proposal ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 499),
  description TEXT NOT NULL CHECK (length(description) BETWEEN 1 AND 200),
  details TEXT,
  quantity TEXT NOT NULL CHECK (CAST(quantity AS REAL) > 0),
  unit TEXT,
  unitPrice INTEGER NOT NULL CHECK (unitPrice BETWEEN 0 AND 1e14),
  discountPct TEXT NOT NULL CHECK (CAST(discountPct AS REAL) BETWEEN 0 AND 100),
  taxRate TEXT CHECK (CAST(taxRate AS REAL) BETWEEN 0 AND 100),
  secondTaxRate TEXT CHECK (CAST(secondTaxRate AS REAL) BETWEEN 0 AND 100),
  sectionId TEXT,
  isOptional INTEGER NOT NULL CHECK (isOptional IN (0, 1)),
  billingPeriod TEXT CHECK (billingPeriod IN ('month', 'year'))
) STRICT;
CREATE INDEX lineItemByProposal ON lineItem (proposalId, position);

CREATE TABLE revision (
  id TEXT PRIMARY KEY,
  proposalId TEXT NOT NULL REFERENCES proposal ON DELETE CASCADE,
  revisionNumber INTEGER NOT NULL CHECK (revisionNumber >= 1),
  sentAt TEXT NOT NULL,
  snapshot TEXT NOT NULL CHECK (json_type(snapshot) = 'object'),
  UNIQUE (proposalId, revisionNumber)
) STRICT;
CREATE INDEX revisionByLogo ON revision (snapshot ->> '$.sender.logoUri');
CREATE TRIGGER rejectRevisionUpdate BEFORE UPDATE ON revision
BEGIN SELECT RAISE(ABORT, 'revision rows are immutable'); END;

-- A client's answer to one revision. A row with status 'Accepted' is an acceptance record.
CREATE TABLE decision (
  id TEXT PRIMARY KEY,
  revisionId TEXT NOT NULL REFERENCES revision ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('Accepted', 'Declined')),
  decidedAt TEXT NOT NULL,
  correctedAt TEXT,
  selectedLineItemIds TEXT NOT NULL CHECK (json_type(selectedLineItemIds) = 'array'),
  totals TEXT NOT NULL CHECK (json_type(totals) = 'object'),
  signature TEXT CHECK (signature IS NULL OR status = 'Accepted')
) STRICT;
CREATE INDEX decisionByRevision ON decision (revisionId);
CREATE UNIQUE INDEX currentDecision ON decision (revisionId) WHERE correctedAt IS NULL;

CREATE TABLE savedClient (
  id TEXT PRIMARY KEY,
  matchKey TEXT NOT NULL UNIQUE,
  clientName TEXT NOT NULL CHECK (clientName <> ''),
  clientContact TEXT,
  clientEmail TEXT,
  clientAddress TEXT,
  clientPhone TEXT,
  clientTaxId TEXT,
  lastUsedAt TEXT NOT NULL
) STRICT;
CREATE INDEX savedClientByUse ON savedClient (lastUsedAt DESC);

CREATE TABLE savedLineItem (
  id TEXT PRIMARY KEY,
  matchKey TEXT NOT NULL,
  description TEXT NOT NULL CHECK (length(description) BETWEEN 1 AND 200),
  details TEXT,
  unit TEXT,
  unitPrice INTEGER NOT NULL CHECK (unitPrice BETWEEN 0 AND 1e14),
  billingPeriod TEXT CHECK (billingPeriod IN ('month', 'year')),
  currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
  pricesIncludeTax INTEGER NOT NULL CHECK (pricesIncludeTax IN (0, 1)),
  lastUsedAt TEXT NOT NULL,
  UNIQUE (matchKey, currency, pricesIncludeTax)
) STRICT;
CREATE INDEX savedLineItemByUse ON savedLineItem (lastUsedAt DESC);

CREATE TABLE template (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 200),
  profileId TEXT REFERENCES companyProfile ON DELETE SET NULL,
  createdAt TEXT NOT NULL,
  content TEXT NOT NULL CHECK (json_type(content) = 'object')
) STRICT;
`;
