import { html } from '../html';
import { buildPlainText, isUnbreakableText } from '../userText';
import { buildAcceptance } from './acceptance';

/** A short legal footer stays with the acceptance block, so it is not alone on the last page. */
export function buildSignOff(context) {
  const { legalFooter } = context.sender;
  return html`<div class="${isUnbreakableText(legalFooter) && 'unbreakable'}">
    ${buildAcceptance(context)}
    ${legalFooter && html`<footer>${buildPlainText(legalFooter)}</footer>`}
  </div>`;
}
