import { createPrintJob } from '../../src/document/printJob';
import { createDefaultDocumentOptions } from '../../src/domain/documentOptions';
import { createDocumentSnapshot } from '../../src/domain/documentSnapshot';
import { STATUS } from '../../src/domain/status';
import { getTranslator } from '../../src/i18n';

/** Local noon, so the issue date is the same in every time zone. */
const SENT_AT = new Date(2027, 0, 9, 12).toISOString();

/** Returns the document snapshot of `sample`. Its second argument describes the revision. */
export function createSampleSnapshot(
  { sender, content, options, regionCode },
  {
    number = 'PR-0042',
    revisionNumber = 1,
    selectedLineItemIds = [],
    signature = null,
  } = {},
) {
  const snapshot = createDocumentSnapshot({
    proposal: {
      ...content,
      number,
      status: STATUS.SENT,
      sentAt: SENT_AT,
      revisionCount: revisionNumber,
      selectedLineItemIds,
      documentOptions: {
        ...createDefaultDocumentOptions({ language: 'en', regionCode }),
        ...options,
      },
    },
    sender,
    dateFormat: 'PP',
    deviceLocale: { regionCode },
  });
  return { ...snapshot, signature };
}

/**
 * Returns the print job that Android would get, or iOS without `usesCssMargins`.
 * `revision` is as for `createSampleSnapshot`.
 */
export function createSamplePrintJob(
  sample,
  revision,
  { usesCssMargins = true } = {},
) {
  const snapshot = createSampleSnapshot(sample, revision);
  return createPrintJob({
    snapshot,
    t: getTranslator(snapshot.options.language),
    logoDataUri: sample.logoDataUri,
    usesCssMargins,
  });
}
