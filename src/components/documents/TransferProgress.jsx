import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ProgressBar, Text, TextAction } from '../common';

/**
 * @param {'download'|'upload'} props.direction
 * @param {{progress: number, cancel: Function}} props.transfer
 * @param {boolean} [props.isInline] Tightens the spacing, for a card's footer.
 */
const TransferProgress = ({ direction, transfer, isInline }) => {
  const { t } = useTranslation();
  const { progress = 0, cancel } = transfer;
  const label = t(`documents.${direction}.active`);
  const percent = Math.min(Math.round(progress * 100), 100);
  return (
    <View style={isInline && styles.inline}>
      <View style={styles.row}>
        <Text variant="secondary">
          {t('documents.progress', { label, percent })}
        </Text>
        <TextAction
          label={t('common.cancel')}
          aria-label={t(`documents.${direction}.cancel`)}
          onPress={() => cancel()}
        />
      </View>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
};

const styles = StyleSheet.create({
  inline: { marginTop: -spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default TransferProgress;
