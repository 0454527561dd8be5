import {
  applyLongContent,
  keepOneAcceptedProposal,
} from '../support/demoVariants';
import { expect, test } from '../support/fixtures';

test('empty history', async ({ page, openApp, captureScreen, t }) => {
  await openApp();

  await expect(page.getByText(t('history.empty.title'))).toBeVisible();
  await captureScreen('history-empty');
});

test('history, swipe actions and search', async ({
  page,
  openApp,
  captureScreen,
  swipe,
  t,
}) => {
  await openApp({ isDemo: true });
  await expect(page.getByText(/^\d+\s?%$/)).toBeVisible();
  await captureScreen('history');

  await swipe(page.getByRole('button', { name: /^Booking app/ }), {
    deltaX: -200,
  });
  await expect(
    page.getByRole('button', { name: t('common.delete') }),
  ).toBeVisible();
  await captureScreen('history-swiped');

  await page.getByRole('searchbox').fill('webiste');
  await expect(page.getByText('Booking app')).toBeHidden();
  await captureScreen('history-search');

  await page.getByRole('radio', { name: t('common.status.Draft') }).tap();
  await expect(page.getByText(t('history.noResults.showAll'))).toBeVisible();
  await captureScreen('history-no-results-with-status');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText(t('history.noResults.clear'))).toBeVisible();
  await captureScreen('history-no-results');
});

test('history with long content', async ({ page, openApp, captureScreen }) => {
  await openApp({ isDemo: true, configureServices: applyLongContent });

  await expect(page.getByText(/^\d+\s?%$/)).toBeVisible();
  await captureScreen('history-long');
});

test('history with one proposal', async ({ page, openApp, captureScreen }) => {
  await openApp({ isDemo: true, configureServices: keepOneAcceptedProposal });

  await expect(page.getByText(/^100\s?%$/)).toBeVisible();
  await captureScreen('history-one');
});
