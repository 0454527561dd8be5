import { html } from '../html';
import { isolateText } from '../userText';

export function buildLogo({ logoDataUri }) {
  return logoDataUri && html`<img class="logo" src="${logoDataUri}" alt="" />`;
}

export function buildBrand(context) {
  return html`<div class="brand">
    ${buildLogo(context)}
    <div class="brand-name">${isolateText(context.sender.name)}</div>
  </div>`;
}

/** "Proposal PR-0042 · Revision 2". */
export function buildReference({ proposal, options, revisionNumber, t }) {
  const documentType = t(`document.types.${options.documentType}`);
  const revision =
    revisionNumber > 1 && `· ${t('document.revision', { revisionNumber })}`;
  return html`<div class="reference overline">
    ${documentType} ${isolateText(proposal.number)} ${revision}
  </div>`;
}

export function buildTitle({ proposal }) {
  return html`<h1>${isolateText(proposal.title)}</h1>`;
}
