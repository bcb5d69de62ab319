import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../../contexts/PlatformContext';
import { radii, spacing, useTheme } from '../../theme';
import { printColors } from '../../theme/printColors';
import { IconButton, Text } from '../common';
import ZoomableImage from './ZoomableImage';

const MIN_SCALE = 1;
const MAX_SCALE = 4;
const SCALE_STEP = 0.5;

const Toolbar = ({ status, scale, onScaleChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const colorStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
  };
  const buttonProps = {
    color: 'primary',
    style: [styles.button, { backgroundColor: colors.primaryContainer }],
  };
  return (
    <View style={[styles.toolbar, colorStyle, { paddingBottom }]}>
      <Text variant="label" style={styles.fill}>
        {status}
      </Text>
      <IconButton
        {...buttonProps}
        icon="remove"
        label={t('documents.viewer.zoomOut')}
        disabled={scale <= MIN_SCALE}
        onPress={() => onScaleChange(scale - SCALE_STEP)}
      />
      <IconButton
        {...buttonProps}
        icon="add"
        label={t('documents.viewer.zoomIn')}
        disabled={scale >= MAX_SCALE}
        onPress={() => onScaleChange(scale + SCALE_STEP)}
      />
    </View>
  );
};

/** Displays a saved PDF or image, above its page number and zoom buttons. */
const FileView = ({ copy: { uri, mimeType }, title, onLoad, onError }) => {
  const { t } = useTranslation();
  const { PdfView } = usePlatform();
  const { tones } = useTheme();
  const [scale, setScale] = useState(MIN_SCALE);
  const [position, setPosition] = useState(null);
  const isPdf = mimeType === 'application/pdf';

  // A PNG can be transparent, with dark lines that need a light background.
  const backgroundColor =
    mimeType === 'image/png' ? printColors.paper : tones.neutral.background;

  const changeScale = nextScale =>
    setScale(Math.min(Math.max(nextScale, MIN_SCALE), MAX_SCALE));

  const handlePdfLoad = pageCount => {
    setPosition(current => current ?? { page: 1, pageCount });
    onLoad();
  };

  const status = isPdf
    ? position && t('documents.viewer.page', position)
    : t('documents.viewer.zoom', { percent: Math.round(scale * 100) });

  return (
    <>
      <View style={[styles.fill, { backgroundColor }]}>
        {isPdf ? (
          <PdfView
            {...{ uri, scale, onError }}
            maxScale={MAX_SCALE}
            onLoad={handlePdfLoad}
            onPageChange={(page, pageCount) => setPosition({ page, pageCount })}
          />
        ) : (
          <ZoomableImage
            {...{ uri, scale, onLoad, onError }}
            label={title}
            onScaleChange={changeScale}
          />
        )}
      </View>
      <Toolbar status={status} scale={scale} onScaleChange={changeScale} />
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
  button: { borderRadius: radii.full },
});

export default FileView;
