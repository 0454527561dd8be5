const MIN_DIGIT_COUNT = 4;

// Control characters, white space, and what file systems or URIs reserve.
const RESERVED_CHARACTERS =
  /[\u0000-\u001f\u007f\s/\\:*?"<>|#%&+;=@$!'(),[\]{}^`]/g;

export function formatProposalNumber(numberPrefix, sequenceNumber) {
  return numberPrefix + String(sequenceNumber).padStart(MIN_DIGIT_COUNT, '0');
}

export function getPdfFileName(proposalNumber) {
  // A leading dot would hide the file.
  return `${proposalNumber.replace(RESERVED_CHARACTERS, '-').replace(/^\./, '-')}.pdf`;
}
