import { css, html } from '../html';
import { buildBrand, buildReference, buildTitle } from '../sections/identity';

function buildHeader(context) {
  return html`<header>
    <div class="letterhead">
      ${buildBrand(context)} ${buildReference(context)}
    </div>
    ${buildTitle(context)}
  </header>`;
}

const styles = css`
  .letterhead {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 2rem;
  }
  .letterhead .reference {
    flex: none;
    max-width: 42%;
    text-align: right;
  }
  header h1 {
    margin-top: 2.6rem;
    font-size: 2.8rem;
  }
  header + .parties {
    margin-top: 1.6rem;
    padding: 1.6rem 1.7rem;
    border-radius: 8pt;
    background: var(--brand-tint);
  }
  .totals-row {
    padding-left: 1.1rem;
  }
  .grand-total {
    padding: 0.7rem 1.1rem;
    border-radius: 6pt;
  }
  .grand-total,
  .cover-panel {
    background: var(--brand-fill);
    color: var(--on-brand-fill);
  }
  .cover-panel {
    border-radius: 10pt;
  }
  .cover-panel .reference {
    color: inherit;
  }
`;

export const modernDesign = { name: 'modern', buildHeader, styles };
