import { css } from '../html';

export const SECTION_STYLES = css`
  .brand {
    display: flex;
    align-items: center;
    gap: 1.1rem;
  }
  .brand-name {
    font-size: 1.4rem;
    font-weight: 700;
    line-height: 1.25;
  }
  .logo {
    flex: none;
    box-sizing: content-box;
    max-width: 170pt;
    max-height: 36pt;
  }

  .parties {
    display: flex;
    gap: 2rem;
  }
  .parties .overline {
    margin-bottom: 0.15rem;
  }
  .party {
    flex: 1;
    color: var(--muted-text);
    text-align: left;
  }
  .party-name,
  .date {
    color: var(--text);
    font-weight: 700;
  }
  .dates {
    flex: none;
    min-width: 16%;
  }
  .date + .overline {
    margin-top: 0.9rem;
  }

  .cover,
  .cover-panel {
    display: flex;
    flex-direction: column;
    gap: 3.5rem;
  }
  .cover-panel {
    flex: 1 0 auto;
    justify-content: space-between;
    padding: 4rem;
  }
  .cover-panel .logo {
    padding: 6pt;
    border-radius: 12pt;
    background: #fff;
  }
  .cover-panel .reference {
    font-size: 0.95rem;
  }
  .cover-panel h1 {
    margin: 1rem 0 1.5rem;
    font-size: 4.8rem;
    line-height: 1.06;
  }
  .cover-panel.has-long-title h1 {
    font-size: 2.7rem;
    line-height: 1.15;
  }
  .cover-client {
    font-size: 1.55rem;
    line-height: 1.3;
  }

  .fields {
    display: flex;
    align-items: flex-end;
    gap: 2.2rem;
    min-height: 5rem;
  }
  .field {
    flex: 1;
  }
  .field-value {
    padding-bottom: 0.3rem;
    font-size: 1.1rem;
  }
  .field-label {
    padding-top: 0.35rem;
    border-top: 1px solid var(--text);
    color: var(--muted-text);
  }
  .signature,
  .checkbox {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .signature {
    display: block;
    width: 13rem;
    height: 6.5rem;
    stroke: var(--text);
    stroke-width: 5;
  }

  footer {
    margin-top: var(--section-gap);
    padding-top: 0.8rem;
    border-top: 1px solid var(--divider);
    color: var(--muted-text);
    font-size: 0.82rem;
    break-before: avoid;
  }
`;
