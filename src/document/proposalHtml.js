import { html } from './html';

export function buildProposalHtml({ snapshot }) {
  return String(
    html`<!doctype html>
      <h1>${snapshot.proposal.title}</h1>`,
  );
}
