import { DOCUMENT_TYPES, PAPER_SIZES } from '../domain/documentOptions';
import { createFormatter } from '../domain/formatter';
import { createLabels } from '../i18n/labels';

function assertOption(options, optionName, allowedValues) {
  if (!allowedValues.includes(options[optionName])) {
    throw new Error(
      `Cannot print ${optionName}=${options[optionName]}: expected one of ${allowedValues.join(', ')}`,
    );
  }
}

/** Returns what every section builder takes: the snapshot's fields, and the means to word them. */
export function createDocumentContext({ snapshot, t, logoDataUri }) {
  const { proposal, options, locale, dateFormat } = snapshot;
  assertOption(options, 'documentType', DOCUMENT_TYPES);
  assertOption(options, 'paperSize', PAPER_SIZES);

  const formatter = createFormatter({ locale, dateFormat });
  const labels = createLabels(t, formatter);
  return {
    ...snapshot,
    logoDataUri,
    t,
    formatter,
    labels,
    formatAmount: (amount, billingPeriod) =>
      labels.formatAmount(amount, proposal.currency, billingPeriod),
  };
}
