import { prepareExport } from '../../database/operations/proposalCompletion';
import { getDecision } from '../../database/repositories/decisionRepository';
import { getRevision } from '../../database/repositories/revisionRepository';
import { createPrintJob } from '../../document/printJob';
import { applyAcceptance } from '../../domain/documentSnapshot';
import { getTranslator } from '../../i18n';
import { createThunk, createTransactionThunk } from '../createThunk';

const prepareProposalSnapshot = createTransactionThunk(
  'export/prepareProposalSnapshot',
  prepareExport,
);

const loadRevisionSnapshot = createTransactionThunk(
  'export/loadRevisionSnapshot',
  async (transaction, { revisionId, decisionId }) => {
    if (!decisionId)
      return (await getRevision(transaction, revisionId)).snapshot;

    // The revision comes from the acceptance, so a signature prints only under what was signed.
    const acceptance = await getDecision(transaction, decisionId);
    const { snapshot } = await getRevision(transaction, acceptance.revisionId);
    return applyAcceptance(snapshot, acceptance);
  },
);

async function printSnapshot(snapshot, { logoStorage, pdfPrinter }) {
  const { logoUri } = snapshot.sender;
  const printJob = createPrintJob({
    snapshot,
    t: getTranslator(snapshot.options.language),
    logoDataUri: logoUri && (await logoStorage.readLogoDataUri(logoUri)),
    usesCssMargins: pdfPrinter.usesCssMargins,
  });
  return pdfPrinter.createPdf(printJob);
}

/** Takes a proposal id and returns `{ uri, pageCount }`. Each export is a new file. */
export const exportProposalPdf = createThunk(
  'export/proposalPdf',
  async (proposalId, { dispatch, extra: services }) =>
    printSnapshot(
      await dispatch(prepareProposalSnapshot(proposalId)).unwrap(),
      services,
    ),
);

/** Takes `{ revisionId }` for a revision as it was sent, or `{ decisionId }` for its signed copy. */
export const exportRevisionPdf = createThunk(
  'export/revisionPdf',
  async (source, { dispatch, extra: services }) =>
    printSnapshot(
      await dispatch(loadRevisionSnapshot(source)).unwrap(),
      services,
    ),
);
