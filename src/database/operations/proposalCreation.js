import { addCalendarDays, toCalendarDate } from '../../domain/dates';
import { createDefaultDocumentOptions } from '../../domain/documentOptions';
import { resolveLanguage } from '../../domain/languages';
import { pickFields } from '../../domain/objects';
import {
  CONTENT_DEFAULTS,
  CONTENT_FIELDS,
  copyLineItems,
  DEFAULT_VALIDITY_DAYS,
  getSenderDefaults,
  WIZARD_STEPS,
} from '../../domain/proposal';
import { DRAFT_STATUS_FIELDS } from '../../domain/status';
import { calculateTotals, toStoredTotals } from '../../domain/totals';
import { assertWithinFreeLimit } from '../repositories/freeLimits';
import { replaceLineItems } from '../repositories/lineItemRepository';
import { issueNumber } from '../repositories/numberRepository';
import { getProposal } from '../repositories/proposalRepository';
import { getSettings } from '../repositories/settingsRepository';
import { profileTable, proposalTable } from '../tables';

async function insertDraft(
  transaction,
  { content, documentOptions },
  { timestamp, createId },
) {
  await assertWithinFreeLimit(transaction, 'proposal');
  const draft = {
    ...content,
    ...toStoredTotals(calculateTotals(content)),
    ...DRAFT_STATUS_FIELDS,
    id: createId(),
    number: await issueNumber(transaction),
    documentOptions,
    validUntil: addCalendarDays(
      toCalendarDate(timestamp),
      DEFAULT_VALIDITY_DAYS,
    ),
    wizardStep: WIZARD_STEPS.SENDER,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await proposalTable.insertRecords(transaction, [draft]);
  await replaceLineItems(
    transaction,
    draft.id,
    copyLineItems(content.lineItems, createId),
  );
  return getProposal(transaction, draft.id);
}

export async function createProposal(transaction, profileId, context) {
  const { deviceLocale } = context;
  const profile = await profileTable.getRecord(transaction, profileId);
  const settings = await getSettings(transaction);
  const documentOptions =
    profile.lastDocumentOptions ??
    createDefaultDocumentOptions({
      language: resolveLanguage(settings.language, deviceLocale),
      regionCode: deviceLocale.regionCode,
    });
  const content = {
    ...CONTENT_DEFAULTS,
    ...getSenderDefaults(profile),
    profileId,
  };
  return insertDraft(transaction, { content, documentOptions }, context);
}

export async function duplicateProposal(transaction, proposalId, context) {
  const original = await getProposal(transaction, proposalId);
  const content = pickFields(original, CONTENT_FIELDS);
  return insertDraft(
    transaction,
    { content, documentOptions: original.documentOptions },
    context,
  );
}
