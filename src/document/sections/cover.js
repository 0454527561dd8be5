import { html } from '../html';
import { isolateText } from '../userText';
import { buildBrand, buildReference, buildTitle } from './identity';
import { buildParties } from './parties';

/** A longer title is set in smaller type. */
const MAX_DISPLAY_TITLE_LENGTH = 48;

export function buildCover(context) {
  const { proposal, t } = context;
  const hasLongTitle = proposal.title.length > MAX_DISPLAY_TITLE_LENGTH;
  return html`<div class="cover">
    <div class="cover-panel ${hasLongTitle && 'has-long-title'}">
      ${buildBrand(context)}
      <div class="cover-heading">
        ${buildReference(context)} ${buildTitle(context)}
        <p class="cover-client">
          ${t('document.coverClientPrefix')} ${isolateText(proposal.clientName)}
        </p>
      </div>
    </div>
    ${buildParties(context)}
  </div>`;
}
