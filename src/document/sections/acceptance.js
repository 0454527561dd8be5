import { buildSignaturePath, SIGNATURE_VIEW_BOX } from '../../domain/signature';
import { html } from '../html';
import { isolateText } from '../userText';

function buildSignatureImage(strokes) {
  const { width, height } = SIGNATURE_VIEW_BOX;
  return html`<svg class="signature" viewBox="0 0 ${width} ${height}">
    <path d="${buildSignaturePath(strokes)}" />
  </svg>`;
}

function buildField(label, value) {
  return html`<div class="field">
    <div class="field-value">${value}</div>
    <div class="field-label">${label}</div>
  </div>`;
}

export function buildAcceptance({ options, signature, formatter, t }) {
  if (!options.hasAcceptanceBlock && !signature) return null;

  const name = signature && isolateText(signature.signerName);
  const image = signature && buildSignatureImage(signature.strokes);
  const date = signature && formatter.formatDate(signature.signedOn);
  return html`<section class="unbreakable">
    <h2>${t('document.acceptance.title')}</h2>
    <div class="fields">
      ${buildField(t('document.acceptance.name'), name)}
      ${buildField(t('document.acceptance.signature'), image)}
      ${buildField(t('document.acceptance.date'), date)}
    </div>
  </section>`;
}
