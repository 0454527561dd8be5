import { toCalendarDate } from './dates';
import { getExpiryWarning } from './followUps';

function formatValiditySentence({ proposal, today, t, formatDate }) {
  const warning = getExpiryWarning(proposal, today);
  if (!warning) return null;
  const date = formatDate(proposal.validUntil);
  return warning.remainingDayCount < 0
    ? t('insights.email.expired', { date })
    : t('insights.email.expiring', { date });
}

/** Returns `{ subject, body }`. `t` and `formatDate` are in the document's language. */
export function createFollowUpEmail(options) {
  const { proposal, senderName, t, formatDate } = options;
  const { documentType } = proposal.documentOptions;
  const contactName = proposal.clientContact?.trim();
  // A subject is one header line, and a line break in it could start another.
  const title = proposal.title.replace(/\s+/g, ' ').trim();

  const paragraphs = [
    contactName
      ? t('insights.email.namedGreeting', { name: contactName })
      : t('insights.email.greeting'),
    t('insights.email.reminder', {
      document: t(`insights.email.document.${documentType}`),
      date: formatDate(toCalendarDate(proposal.sentAt)),
      number: proposal.number,
      title,
    }),
    formatValiditySentence(options),
    t('insights.email.questions'),
    `${t('insights.email.signOff')}\n${senderName}`,
  ];
  return {
    subject: `${title} (${proposal.number})`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Follows RFC 6068, which requires a literal "@" in the address and CRLF line breaks in the body. */
export function createMailtoUrl(address, { subject, body }) {
  const encodedAddress = address.split('@').map(encodeURIComponent).join('@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${encodedAddress}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
