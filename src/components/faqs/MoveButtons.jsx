import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../common';

/** @param {Function} props.onMove Called with the new index. */
const MoveButtons = ({ name, index, itemCount, onMove }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="arrow-up"
        color="primary"
        label={t('faqs.admin.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="primary"
        label={t('faqs.admin.moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});

export default MoveButtons;
