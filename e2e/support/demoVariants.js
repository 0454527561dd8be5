// These functions run in the page, so they can refer only to their parameters.
// Each changes the rows that lists and aggregates read, after the demo is seeded.

export async function applyLongContent({ databaseDriver }) {
  const connection = await databaseDriver.open();
  await connection.execAsync(`
    UPDATE proposal SET total = 99999999999999,
      displayTotals = '[{"amount":99999999999999,"billingPeriod":null}]',
      title = 'Complete renovation of the headquarters, the visitor center and all eleven regional offices',
      clientName = 'Donaudampfschifffahrtsgesellschaft Müller-Lüdenscheidt & Söhne GmbH'
      WHERE number IN ('PR-0040', 'PR-0038');
    UPDATE proposal SET total = 0,
      displayTotals = '[{"amount":14400,"billingPeriod":"month"},{"amount":9600,"billingPeriod":"year"}]'
      WHERE number IN ('PR-0042', (SELECT min(number) FROM proposal WHERE status = 'Accepted' AND currency = 'GBP'));
    UPDATE proposal SET title = '', clientName = '' WHERE number = 'PR-0041';
    UPDATE proposal SET sentAt = '2025-03-03T10:00:00.000Z', decidedAt = '2025-03-10T10:00:00.000Z'
      WHERE currency = 'EUR' AND decidedAt IS NOT NULL;
  `);
  await connection.closeAsync();
}

export async function keepOneAcceptedProposal({ databaseDriver, billing }) {
  billing.setPremium(false);
  const connection = await databaseDriver.open();
  await connection.execAsync(
    "PRAGMA foreign_keys = ON; DELETE FROM proposal WHERE number <> 'PR-0038'",
  );
  await connection.closeAsync();
}

export async function keepOneDraft({ databaseDriver }) {
  const connection = await databaseDriver.open();
  await connection.execAsync(
    "PRAGMA foreign_keys = ON; DELETE FROM proposal WHERE number <> 'PR-0041'",
  );
  await connection.closeAsync();
}
