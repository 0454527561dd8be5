import { css, html } from '../html';
import { buildLogo, buildReference, buildTitle } from '../sections/identity';

function buildHeader(context) {
  return html`<header>
    <div>${buildReference(context)} ${buildTitle(context)}</div>
    ${buildLogo(context)}
  </header>`;
}

const styles = css`
  :root {
    --section-gap: 1.35rem;
    --row-padding: 0.36rem;
    line-height: 1.42;
  }
  h2 {
    margin-bottom: 0.35rem;
    font-size: 1.1rem;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 2rem;
    padding-bottom: 1rem;
    border-bottom: 2px solid var(--brand-text);
  }
  header h1 {
    margin-top: 0.2rem;
    font-size: 1.95rem;
  }
  header + .parties {
    margin-top: 1.4rem;
  }
  .parties + .pricing h2,
  header + .pricing h2 {
    display: none;
  }
  .totals-block {
    padding-top: 0.6rem;
  }
  .grand-total {
    padding-top: 0.55rem;
    border-top: 1px solid var(--brand-text);
  }
  .short-texts {
    display: flex;
    gap: 2.2rem;
    break-inside: avoid;
  }
  .short-texts section {
    flex: 1;
  }
  .fields {
    min-height: 4.2rem;
  }
  .cover-panel {
    border-top: 8pt solid var(--brand-fill);
    background: var(--brand-tint);
  }
  .cover-panel .reference {
    color: var(--brand-text);
  }
`;

export const compactDesign = { name: 'compact', buildHeader, styles };
