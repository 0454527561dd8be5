import { getPdfFileName } from '../domain/numbering';
import { buildProposalHtml } from './proposalHtml';

/** Returns the argument of `pdfPrinter.createPdf`. `t` translates into the document's language. */
export function createPrintJob({ snapshot, t, logoDataUri, usesCssMargins }) {
  const { proposal, sender, options } = snapshot;
  return {
    html: buildProposalHtml({ snapshot, t, logoDataUri, usesCssMargins }),
    paperSize: options.paperSize,
    fileName: getPdfFileName(proposal.number),
    metadata: {
      number: proposal.number,
      title: proposal.title,
      author: sender.name,
      language: options.language,
      hasCoverPage: options.hasCoverPage,
    },
  };
}
