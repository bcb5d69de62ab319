import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import PdfView from '../../../src/platform/PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const renderView = props => {
  render(<PdfView uri="file:///a.pdf" scale={2} maxScale={4} {...props} />);
  return Pdf.mock.lastCall[0];
};

test('opens the local file at the scale, without trusting every certificate', () => {
  expect(renderView()).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    scale: 2,
    maxScale: 4,
    trustAllCerts: false,
  });
});

test('reports the page count alone on load', () => {
  const onLoad = jest.fn();

  renderView({ onLoad }).onLoadComplete(3, '/a.pdf', { width: 1, height: 1 });

  expect(onLoad.mock.calls).toEqual([[3]]);
});

test('reports a page change', () => {
  const onPageChange = jest.fn();

  renderView({ onPageChange }).onPageChanged(2, 3);

  expect(onPageChange).toHaveBeenCalledWith(2, 3);
});

test('reports a file that cannot be rendered', () => {
  const onError = jest.fn();
  const error = new Error('Password required');

  renderView({ onError }).onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
