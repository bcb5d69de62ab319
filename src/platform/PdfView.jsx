import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

const renderNothing = () => null;

/**
 * Displays the PDF at a file:// `uri`. Android reloads the file whenever `scale`
 * changes, which repeats `onLoad`; a pinch therefore stays inside the view.
 *
 * @param {Function} props.onLoad Called with the page count.
 * @param {Function} props.onPageChange Called with the page, from 1, and the page count.
 */
const PdfView = ({ uri, scale, maxScale, onLoad, onPageChange, onError }) => (
  <Pdf
    source={{ uri }}
    trustAllCerts={false}
    fitPolicy={FIT_WIDTH}
    scale={scale}
    maxScale={maxScale}
    renderActivityIndicator={renderNothing}
    onLoadComplete={pageCount => onLoad(pageCount)}
    onPageChanged={onPageChange}
    onError={onError}
    style={styles.view}
  />
);

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});

export default PdfView;
