import { selectSummaries } from '../../src/store/slices/historySlice';
import { updateDocumentOptions } from '../../src/store/slices/proposalsSlice';
import { composeFollowUp } from '../../src/store/thunks/followUpThunks';
import { createSentHistory } from '../support/historyFixtures';

async function arrangeFollowUp(content, documentOptions) {
  const { store, services, runThunk } = await createSentHistory([
    {
      sentAt: '2026-12-30T12:00',
      clientEmail: 'maya@harbor.example',
      ...content,
    },
  ]);
  const proposalId = selectSummaries(store.getState())[0].id;
  await runThunk(
    updateDocumentOptions({ proposalId, changes: documentOptions }),
  );
  return {
    openUrl: jest.spyOn(services.linking, 'openUrl'),
    shareText: jest.spyOn(services.fileSharing, 'shareText'),
    runFollowUp: () => runThunk(composeFollowUp(proposalId)),
  };
}

async function getMailtoUrl(content, documentOptions) {
  const { openUrl, runFollowUp } = await arrangeFollowUp(
    content,
    documentOptions,
  );
  await runFollowUp();
  return openUrl.mock.calls[0][0];
}

async function getEmailBody(content, documentOptions) {
  return new URL(await getMailtoUrl(content, documentOptions)).searchParams.get(
    'body',
  );
}

test('the e-mail names the contact, the proposal and the sender', async () => {
  const body = await getEmailBody({ clientContact: 'Maya Chen' });

  expect(body.split('\r\n\r\n')).toEqual([
    'Hello Maya Chen,',
    'I’m following up on the proposal I sent on 30 December 2026: PR-0001, “Website redesign”.',
    'Please let me know if you have any questions or would like anything changed.',
    'Kind regards,\r\nNorthline Studio',
  ]);
});

test('the e-mail uses the language and type of the document', async () => {
  expect(
    await getEmailBody({}, { language: 'de', documentType: 'quote' }),
  ).toContain(
    'Guten Tag,\r\n\r\nich komme auf den Kostenvoranschlag PR-0001 vom 30. Dezember 2026 zurück',
  );
});

test.each([
  ['2027-01-09', 'It is valid until 9 January 2027.'],
  ['2027-01-08', 'It was valid until 8 January 2027.'],
])(
  'with validUntil %s, the e-mail says %j',
  async (validUntil, expectedSentence) => {
    expect(await getEmailBody({ validUntil })).toContain(expectedSentence);
  },
);

describe.each([
  ['R&D&bcc=x@y.example', 'R%26D%26bcc%3Dx%40y.example'],
  ['Ready? #1 + more', 'Ready%3F%20%231%20%2B%20more'],
  ['100% %0A', '100%25%20%250A'],
  ['Site\r\nBcc: x', 'Site%20Bcc%3A%20x'],
  ['Café ☕', 'Caf%C3%A9%20%E2%98%95'],
  ['{{date}} $t(common.ok) $&', '%7B%7Bdate%7D%7D%20%24t(common.ok)%20%24%26'],
])('the title %j', (title, expectedEncoding) => {
  test('stays text in the URL', async () => {
    const url = await getMailtoUrl({ title });

    expect(url.split(/[?&#]/)).toEqual([
      'mailto:maya@harbor.example',
      `subject=${expectedEncoding}%20(PR-0001)`,
      expect.stringContaining(expectedEncoding),
    ]);
  });
});

test('reserved characters in the address stay text in the URL', async () => {
  const url = await getMailtoUrl({ clientEmail: 'r&d?cc=a+b@harbor.example' });

  expect(url.split('?')[0]).toBe('mailto:r%26d%3Fcc%3Da%2Bb@harbor.example');
});

describe('the share sheet', () => {
  const expectedText = {
    subject: 'Website redesign (PR-0001)',
    message: expect.stringMatching(/^Hello,\n\nI’m following up/),
  };

  test('opens when the client has no address', async () => {
    const { openUrl, shareText, runFollowUp } = await arrangeFollowUp({
      clientEmail: null,
    });

    await runFollowUp();

    expect(shareText).toHaveBeenCalledWith(expectedText);
    expect(openUrl).not.toHaveBeenCalled();
  });

  test('opens when there is no mail app', async () => {
    const { openUrl, shareText, runFollowUp } = await arrangeFollowUp();
    openUrl.mockRejectedValueOnce(new Error('No app handles mailto'));

    await runFollowUp();

    expect(shareText).toHaveBeenCalledWith(expectedText);
  });

  test('stays closed when the mail app opens', async () => {
    const { shareText, runFollowUp } = await arrangeFollowUp();

    await runFollowUp();

    expect(shareText).not.toHaveBeenCalled();
  });
});
