import { createMatchKey } from '../../domain/matchKey';
import { toTemplateContent } from '../../domain/template';
import { templateTable } from '../tables';
import { assertNameAvailable } from './libraryRepository';
import { getProposal } from './proposalRepository';

async function findTemplatesByName(transaction, name) {
  const templates = await templateTable.selectRecords(transaction, {
    columns: ['id', 'name'],
  });
  const matchKey = createMatchKey(name);
  return templates.filter(
    template => createMatchKey(template.name) === matchKey,
  );
}

/** With `shouldReplace`, a template of the same name is overwritten. Without it, that is a NAME_IN_USE error. */
export async function saveTemplate(
  transaction,
  { proposalId, name, shouldReplace },
  { timestamp, createId },
) {
  const proposal = await getProposal(transaction, proposalId);
  const sameNameTemplates = await findTemplatesByName(transaction, name);
  const template = {
    id: createId(),
    name,
    profileId: proposal.profileId,
    createdAt: timestamp,
    content: toTemplateContent(proposal),
  };
  if (!shouldReplace) assertNameAvailable(template.id, sameNameTemplates);

  await templateTable.deleteRecords(
    transaction,
    sameNameTemplates.map(({ id }) => id),
  );
  await templateTable.insertRecords(transaction, [template]);
  return template;
}

export async function renameTemplate(transaction, { recordId, changes }) {
  const { name } = changes;
  assertNameAvailable(recordId, await findTemplatesByName(transaction, name));
  await templateTable.updateRecord(transaction, recordId, { name });
  return templateTable.getRecord(transaction, recordId);
}
