import { parseStructuredText } from '../../domain/structuredText';
import { html } from '../html';
import { buildHeadedText, isUnbreakableText } from '../userText';

function buildTextSection(title, text) {
  if (parseStructuredText(text).length === 0) return null;
  return html`<section class="prose">
    ${buildHeadedText(html`<h2>${title}</h2>`, text)}
  </section>`;
}

export function buildOpeningTexts({ proposal, t }) {
  return [
    buildTextSection(t('document.intro'), proposal.intro),
    buildTextSection(t('document.scope'), proposal.scope),
  ];
}

/** A design may set `short-texts` side by side. */
export function buildClosingTexts({ proposal, t }) {
  const { terms, paymentDetails, notes } = proposal;
  const areTextsShort = [terms, paymentDetails].every(isUnbreakableText);
  return html`<div class="${areTextsShort && 'short-texts'}">
      ${buildTextSection(t('document.terms'), terms)}
      ${buildTextSection(t('document.paymentDetails'), paymentDetails)}
    </div>
    ${buildTextSection(t('document.notes'), notes)}`;
}
