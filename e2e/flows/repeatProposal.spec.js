import { expect, test } from '../support/fixtures';

// Runs in the page, so the count is of the input events that the app received.
function recordInputUntilShare({ fileSharing }) {
  const counts = { tapCount: 0, typingCount: 0 };
  addEventListener('touchend', () => (counts.tapCount += 1), true);
  addEventListener('input', () => (counts.typingCount += 1), true);
  fileSharing.shareFile = async ({ fileType }) => {
    globalThis.shareRequest = { fileType, ...counts };
  };
}

test('shares a proposal for a past client from a saved template in 7 taps, with no typing', async ({
  page,
  openApp,
}) => {
  const tapControl = (role, name) =>
    page.getByRole(role, { name, exact: true }).tap();
  const pdfPage = page.frameLocator('[title="PDF page 1"]').locator('body');
  await openApp({ isDemo: true, configureServices: recordInputUntilShare });

  await tapControl('button', 'New proposal');
  await tapControl('radio', /^Online store/);
  await tapControl('button', 'Next');
  await tapControl('button', /^Fern Bikes/);
  await tapControl('tab', /Terms$/);
  await tapControl('button', 'Preview PDF');
  await expect(pdfPage).toContainText('Tom Whitlock');
  await expect(pdfPage).toContainText('£13,848.00');
  await tapControl('button', 'Share');

  const requestHandle = await page.waitForFunction('globalThis.shareRequest');
  const shareRequest = await requestHandle.jsonValue();
  expect(shareRequest).toEqual({
    fileType: 'pdf',
    tapCount: 7,
    typingCount: 0,
  });
});
