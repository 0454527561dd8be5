import {
  formatProposalNumber,
  getPdfFileName,
} from '../../src/domain/numbering';

test.each([
  [7, 'PR-0007'],
  [12345, 'PR-12345'],
])('formats sequence number %d as %s', (sequenceNumber, expectedNumber) => {
  expect(formatProposalNumber('PR-', sequenceNumber)).toBe(expectedNumber);
});

test.each([
  ['PR-0007', 'PR-0007.pdf'],
  ['Q/2027/0001', 'Q-2027-0001.pdf'],
  ['Q #0001', 'Q--0001.pdf'],
  ['50%?0001', '50--0001.pdf'],
  ['../0001', '-.-0001.pdf'],
  ['КП-0001', 'КП-0001.pdf'],
])('names the file of %s %s', (proposalNumber, expectedFileName) => {
  expect(getPdfFileName(proposalNumber)).toBe(expectedFileName);
});
