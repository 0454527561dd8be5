import { html } from '../../html';
import {
  buildHeadedText,
  isolateText,
  isUnbreakableText,
} from '../../userText';

/** Drawn, because the fonts of the two platforms disagree about ☐ and ☑. */
function buildCheckbox(isChecked) {
  return html`<svg class="checkbox" viewBox="0 0 12 12">
    <rect x="0.6" y="0.6" width="10.8" height="10.8" rx="2.4" />
    ${isChecked && html`<path class="check-mark" d="M3.2 6.2l2 2 3.6-4.2" />`}
  </svg>`;
}

function buildRemark(text) {
  return text && html`<span class="remark">${isolateText(text)}</span>`;
}

/**
 * Prints one line item. `cells` is the markup of its figures, `remark` is text
 * beside its description, and `heading` is markup that stays on its page.
 */
export function buildLineRow({ lineItem, cells, remark, heading }, context) {
  const { id, description, details, isOptional } = lineItem;
  const isSelected = isOptional && context.selectedLineItemIds.includes(id);
  const summary = html`${heading}
    <div class="cells">
      <div class="description">
        ${isOptional && buildCheckbox(isSelected)} ${isolateText(description)}
        ${buildRemark(remark)}
        ${isSelected && buildRemark(context.t('document.selectedOption'))}
      </div>
      ${cells}
    </div>`;
  return html`<div
    class="row ${isUnbreakableText(details) && 'unbreakable'} ${isOptional && 'optional'}"
  >
    ${buildHeadedText(summary, details)}
  </div>`;
}
