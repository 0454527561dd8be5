import {
  exposeDatabaseConnection,
  failDatabaseReads,
} from '../support/databaseFaults';
import {
  applyLongContent,
  keepOneAcceptedProposal,
  keepOneDraft,
} from '../support/demoVariants';
import { expect, test as appTest } from '../support/fixtures';

const test = appTest.extend({
  async openInsights({ page, openApp, t }, provideFixture) {
    await provideFixture(async configureServices => {
      await openApp({ isDemo: true, configureServices });
      await page.getByRole('button', { name: t('insights.title') }).tap();
      await expect(
        page.getByRole('heading', { name: t('insights.followUp.title') }),
      ).toBeVisible();
    });
  },
});

test('insights', async ({
  page,
  evaluateServices,
  openInsights,
  captureScreen,
  t,
}) => {
  await openInsights(exposeDatabaseConnection);
  await captureScreen('insights');

  await page.getByRole('radio', { name: '12' }).tap();
  await expect(page.getByRole('img', { name: /^Februar/ })).toBeAttached();
  await captureScreen('insights-12-months');

  await page.getByText(t('insights.chart.showTable')).tap();
  await expect(page.getByText(t('insights.chart.showChart'))).toBeVisible();
  await captureScreen('insights-table');

  await page
    .getByRole('button', { name: t('insights.followUp.action') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('insights-follow-ups');

  await evaluateServices(failDatabaseReads);
  await page.getByRole('radio', { name: t('insights.period.allTime') }).tap();
  await expect(page.getByText(t('insights.error.title'))).toBeVisible();
  await captureScreen('insights-error');
});

test('insights with long content', async ({
  page,
  openInsights,
  captureScreen,
  t,
}) => {
  await openInsights(applyLongContent);
  await captureScreen('insights-long');

  await page
    .getByRole('button', { name: `${t('insights.currency')}, GBP` })
    .tap();
  await page.getByRole('radio', { name: 'EUR' }).tap();
  await expect(page.getByText(t('insights.emptyPeriod.title'))).toBeVisible();
  await captureScreen('insights-empty-period');

  await page.getByRole('radio', { name: t('insights.period.allTime') }).tap();
  await expect(page.getByText(t('insights.chart.showTable'))).toBeVisible();
  await captureScreen('insights-all-time');
});

test('insights with one decision', async ({ openInsights, captureScreen }) => {
  await openInsights(keepOneAcceptedProposal);
  await captureScreen('insights-one');
});

test('insights without a decision', async ({ openInsights, captureScreen }) => {
  await openInsights(keepOneDraft);
  await captureScreen('insights-empty');
});
