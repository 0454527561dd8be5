import { createSamplePrintJob } from '../../dev/samples/sampleDocument';

/** Returns the text of the document's body on one line, with one space for every tag or gap. */
export function getDocumentText(sample, revision) {
  const { html } = createSamplePrintJob(sample, revision);
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<style>[^<]*|<[^>]*>|\s)+/g, ' ')
    .trim();
}
