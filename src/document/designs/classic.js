import { css, html } from '../html';
import { buildBrand, buildReference, buildTitle } from '../sections/identity';

function buildHeader(context) {
  return html`<header>
    ${buildBrand(context)} ${buildReference(context)} ${buildTitle(context)}
  </header>`;
}

const styles = css`
  :root {
    font-family: 'Noto Serif', Charter, Cambria, Georgia, serif;
  }
  .prose {
    font-size: 1.04rem;
    line-height: 1.65;
  }
  header,
  .cover-panel {
    text-align: center;
  }
  h1 {
    font-weight: 400;
    letter-spacing: -0.01em;
  }
  .brand {
    flex-direction: column;
    gap: 0.9rem;
  }
  .brand-name {
    font-size: 1.25rem;
    font-weight: 400;
    letter-spacing: 0.18em;
    text-transform: uppercase;
  }
  header .brand {
    margin-bottom: 2rem;
    padding-bottom: 1.6rem;
    border-bottom: 3px double var(--brand-text);
  }
  header h1 {
    margin-top: 0.7rem;
    font-size: 2.8rem;
  }
  header + .parties {
    margin-top: 2.2rem;
    padding-bottom: 1.8rem;
    border-bottom: 1px solid var(--divider);
  }
  .grand-total {
    padding-block: 0.55rem;
    border-top: 1px solid var(--brand-text);
    border-bottom: 3px double var(--brand-text);
  }
  .cover-panel {
    border: 4px double var(--brand-text);
  }
  .cover-heading {
    margin-block: auto;
    padding-bottom: 4rem;
  }
  .cover-panel h1 {
    color: var(--brand-text);
    font-size: 3.8rem;
    line-height: 1.15;
  }
`;

export const classicDesign = { name: 'classic', buildHeader, styles };
