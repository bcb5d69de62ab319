import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Card from './Card';
import Stack from './Stack';

const SkeletonBlock = ({ width, height = 14, borderRadius = radii.field }) => (
  <View
    style={{
      width,
      height,
      borderRadius,
      backgroundColor: useTheme().tones.neutral.background,
    }}
  />
);

const SkeletonRow = () => (
  <Card style={styles.row}>
    <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} />
    <View style={styles.lines}>
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="80%" height={12} />
    </View>
  </Card>
);

export const SkeletonList = ({ rowCount = 4, hasHero = false }) => {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {hasHero && <SkeletonBlock height={190} borderRadius={radii.hero} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
