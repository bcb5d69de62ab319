import { useEffect, useEffectEvent } from 'react';
import { Text } from 'react-native';

/** For Jest, which has no canvas: shows the source of an uncompressed PDF. */
const TextPdfView = ({ uri, scale, onLoad, onError }) => {
  const source = atob(uri.split(',')[1]);

  const reportResult = useEffectEvent(() => {
    const pageCount = source.match(/\/Type \/Page\b/g)?.length;
    return pageCount ? onLoad(pageCount) : onError(new Error('Invalid PDF'));
  });
  // As on Android, a change of scale reloads the file.
  useEffect(() => {
    reportResult();
  }, [uri, scale]);

  return (
    <Text testID="pdf-view" style={{ transform: [{ scale }] }}>
      {source}
    </Text>
  );
};

export default TextPdfView;
