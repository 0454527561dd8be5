import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import PdfView from '../../src/services/PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const getPdfProps = () => Pdf.mock.lastCall[0];

test('shows the file fitted to the width', () => {
  render(<PdfView uri="file:///a.pdf" />);

  expect(getPdfProps()).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    fitPolicy: 0,
  });
});

test('does not update the native view for a new callback or style', () => {
  const { rerender } = render(
    <PdfView uri="file:///a.pdf" onLoad={() => {}} />,
  );

  rerender(
    <PdfView uri="file:///a.pdf" onLoad={() => {}} style={{ flex: 1 }} />,
  );

  expect(Pdf).toHaveBeenCalledTimes(1);
});

test('loads a new URI', () => {
  const { rerender } = render(<PdfView uri="file:///a.pdf" />);

  rerender(<PdfView uri="file:///b.pdf" />);

  expect(getPdfProps().source).toEqual({ uri: 'file:///b.pdf' });
});

test.each([
  ['onLoadComplete', 'onLoad', 5],
  ['onPageChanged', 'onPageChange', 2],
  ['onError', 'onError', new Error('Load failed')],
])('forwards %s to the latest %s', (nativeName, propName, value) => {
  const callback = jest.fn();
  const { rerender } = render(<PdfView uri="file:///a.pdf" />);
  rerender(<PdfView uri="file:///a.pdf" {...{ [propName]: callback }} />);

  getPdfProps()[nativeName](value, 'second argument');

  expect(callback).toHaveBeenCalledWith(value);
});
