import Papa from 'papaparse';
import { proposalTable } from '../../database/tables';
import { getTranslator } from '../../i18n';
import { writeExportFile } from '../exportFile';
import { listBatchConditions } from '../rowBatches';
import { CSV_TABLES } from './csvTables';
import { listProposals } from './proposalQuery';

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
  const { baseName, columns, listRows } = CSV_TABLES[tableName];
  const t = createCachedTranslator(language);
  const headers = Object.keys(columns).map(key =>
    t(`backup.csv.columns.${key}`),
  );
  const cellGetters = Object.values(columns);
  const listCells = row => cellGetters.map(getCell => getCell(row, t));

  async function writeTable(transaction, file) {
    const writeText = text => file.write(new TextEncoder().encode(text));
    // Without the byte-order mark Excel reads the file in a legacy encoding.
    await writeText(Papa.BYTE_ORDER_MARK + formatRows([headers]));

    const conditions = await listBatchConditions(transaction, proposalTable);
    for (const [index, condition] of conditions.entries()) {
      const proposals = await listProposals(transaction, condition);
      const rows = proposals.flatMap(listRows);
      if (rows.length > 0) await writeText(formatRows(rows.map(listCells)));
      await reportProgress((index + 1) / conditions.length);
    }
  }

  return writeExportFile({ baseName, extension: 'csv' }, services, file =>
    services.database.runTransaction(transaction =>
      writeTable(transaction, file),
    ),
  );
}
