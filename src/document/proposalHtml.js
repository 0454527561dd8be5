import { getDesign } from './designs';
import { createDocumentContext } from './documentContext';
import { html } from './html';
import { buildCover } from './sections/cover';
import { buildParties } from './sections/parties';
import { buildPaymentSchedule } from './sections/paymentSchedule';
import { buildPricing } from './sections/pricing';
import { buildSignOff } from './sections/signOff';
import { buildClosingTexts, buildOpeningTexts } from './sections/texts';
import { buildColorStyles } from './styles/colorStyles';
import { buildPageStyles } from './styles/pageStyles';
import { PRICING_STYLES } from './styles/pricingStyles';
import { SECTION_STYLES } from './styles/sectionStyles';
import { TEXT_STYLES } from './styles/textStyles';

/**
 * Returns a document snapshot as one self-contained HTML string. `t` translates
 * into the document's language, and `logoDataUri` is null without a logo.
 */
export function buildProposalHtml({
  snapshot,
  t,
  logoDataUri,
  usesCssMargins,
}) {
  const context = createDocumentContext({ snapshot, t, logoDataUri });
  const { proposal, sender, options } = snapshot;
  const design = getDesign(options.design);
  const styles = [
    buildColorStyles(sender.brandColor),
    TEXT_STYLES,
    buildPageStyles(options.paperSize, usesCssMargins),
    SECTION_STYLES,
    PRICING_STYLES,
    design.styles,
  ];
  const sections = [
    options.hasCoverPage && buildCover(context),
    design.buildHeader(context),
    !options.hasCoverPage && buildParties(context),
    buildOpeningTexts(context),
    buildPricing(context),
    buildPaymentSchedule(context),
    buildClosingTexts(context),
    buildSignOff(context),
  ];

  return html`<!doctype html>
    <html lang="${options.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${proposal.title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${sections}
      </body>
    </html>`.toString();
}
