export const DOCUMENT_TYPES = ['proposal', 'quote', 'estimate'];

export const PAPER_SIZES = ['A4', 'Letter'];

// From the Unicode CLDR's paper size data.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function createDefaultDocumentOptions({ language, regionCode }) {
  return {
    design: 'modern',
    documentType: 'proposal',
    paperSize: LETTER_REGIONS.includes(regionCode) ? 'Letter' : 'A4',
    language,
    hasCoverPage: false,
    hasAcceptanceBlock: false,
  };
}
