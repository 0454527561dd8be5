/**
 * @jest-environment ./__tests__/support/timeZoneEnvironment.js
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { findShownJob } from '../../support/proposalScreens';
import { createTestServices } from '../../support/renderApp';
import { createTestStore } from '../../support/storeFixtures';
import { renderWizard } from '../../support/wizardScreens';

const getPicker = () => screen.getByTestId('date-picker');

async function selectDate(calendarDate) {
  await pressButton(/^Valid until/);
  fireEvent(getPicker(), 'select', calendarDate);
}

test('can be cleared', async () => {
  const { getStoredProposal } = await renderWizard({ wizardStep: 5 });

  await pressButton('Clear date');
  await pressButton('Back');

  expect((await getStoredProposal()).validUntil).toBeNull();
});

test('warns about a past date without blocking Preview PDF', async () => {
  await renderWizard({ wizardStep: 5 });

  await selectDate('2027-01-08');

  expect(screen.getByRole('alert')).toHaveTextContent(/in the past/);
  expect(screen.getByRole('button', { name: 'Preview PDF' })).toBeEnabled();
});

test('does not warn about today', async () => {
  await renderWizard({ wizardStep: 5 });

  await selectDate('2027-01-09');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['America/Los_Angeles', '2027-01-09T18:00:00-08:00'],
  ['Pacific/Auckland', '2027-01-09T09:00:00+13:00'],
])(
  'stays the same day through three saves in %s',
  async (timeZone, timestamp) => {
    globalThis.setTimeZone(timeZone);
    const services = createTestServices({
      getCurrentDate: () => new Date(timestamp),
    });
    const { getStoredProposal } = await renderWizard(
      { wizardStep: 5 },
      await createTestStore(services),
    );
    await selectDate('2027-03-31');

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await pressButton('Close');
      await pressButton('Edit');
      await pressButton(/^Valid until/);
      expect(getPicker()).toHaveProp('value', '2027-03-31');
      fireEvent(getPicker(), 'select', '2027-03-31');
    }
    await pressButton('Preview PDF');

    expect((await findShownJob(services)).html).toContain('31 Mar 2027');
    expect((await getStoredProposal()).validUntil).toBe('2027-03-31');
  },
);
