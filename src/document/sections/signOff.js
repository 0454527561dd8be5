import { html } from '../html';
import { buildPlainText, isShortText } from '../userText';
import { buildAcceptance } from './acceptance';

/** A short legal footer stays with the acceptance block, so it is not alone on the last page. */
export function buildSignOff(context) {
  const { legalFooter } = context.sender;
  return html`<div class="${isShortText(legalFooter) && 'unbreakable'}">
    ${buildAcceptance(context)}
    ${legalFooter && html`<footer>${buildPlainText(legalFooter)}</footer>`}
  </div>`;
}
