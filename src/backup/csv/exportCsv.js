import Papa from 'papaparse';
import { getTranslator } from '../../i18n';
import { writeExportFile } from '../exportFile';
import { CSV_TABLES } from './csvTables';
import { forEachProposalBatch } from './proposalBatches';

const LINE_ENDING = '\r\n';

// Papa's own pattern misses multiline text, leading spaces and full-width signs.
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

function formatRows(rows) {
  const text = Papa.unparse(rows, {
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may split on these too, and run what follows as a formula.
    quotes: cell => /[;\t]/.test(cell),
  });
  return text + LINE_ENDING;
}

/** An i18next lookup costs more than the rest of a cell, and the same few keys recur in every row. */
function createCachedTranslator(language) {
  const t = getTranslator(language);
  const textsByKey = {};
  return key => (textsByKey[key] ??= t(key));
}

/** Writes the table `tableName` of CSV_TABLES, worded in `language`, and returns the file's URI. */
export function exportCsv({ tableName, language }, services, reportProgress) {
  const { baseName, buildRows } = CSV_TABLES[tableName];
  const t = createCachedTranslator(language);
  const encoder = new TextEncoder();

  async function writeTable(file) {
    const writeText = text => file.write(encoder.encode(text));
    let hasHeader = false;

    async function writeProposals(proposals) {
      const rows = proposals.flatMap(proposal => buildRows(proposal, t));
      if (rows.length === 0) return;
      if (!hasHeader) {
        const headers = Object.keys(rows[0]).map(column =>
          t(`backup.csv.columns.${column}`),
        );
        await writeText(formatRows([headers]));
        hasHeader = true;
      }
      await writeText(formatRows(rows.map(Object.values)));
    }

    // Without it Excel reads the file in a legacy encoding.
    await writeText(Papa.BYTE_ORDER_MARK);
    await services.database.runTransaction(transaction =>
      forEachProposalBatch(transaction, reportProgress, writeProposals),
    );
  }

  return writeExportFile({ baseName, extension: 'csv' }, services, writeTable);
}
