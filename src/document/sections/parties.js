import { html } from '../html';
import { buildPlainText, isolateText } from '../userText';

function buildParty({ label, name, details, taxId }, t) {
  return html`<div class="party">
    <div class="overline">${label}</div>
    <div class="party-name">${isolateText(name)}</div>
    ${details.map(buildPlainText)}
    ${taxId && html`<p>${t('document.taxId')} ${isolateText(taxId)}</p>`}
  </div>`;
}

function buildDate(label, calendarDate, formatter) {
  if (!calendarDate) return null;
  return html`<div class="overline">${label}</div>
    <div class="date">${formatter.formatDate(calendarDate)}</div>`;
}

export function buildParties({ proposal, sender, issueDate, formatter, t }) {
  const clientParty = {
    label: t('document.preparedFor'),
    name: proposal.clientName,
    details: [
      proposal.clientContact,
      proposal.clientAddress,
      proposal.clientEmail,
      proposal.clientPhone,
    ],
    taxId: proposal.clientTaxId,
  };
  const senderParty = {
    label: t('document.preparedBy'),
    name: sender.name,
    details: [
      sender.addressLines.join('\n'),
      sender.email,
      sender.phone,
      sender.website,
    ],
    taxId: sender.taxId,
  };
  return html`<div class="parties">
    ${buildParty(clientParty, t)} ${buildParty(senderParty, t)}
    <div class="dates">
      ${buildDate(t('document.issued'), issueDate, formatter)}
      ${buildDate(t('document.validUntil'), proposal.validUntil, formatter)}
    </div>
  </div>`;
}
