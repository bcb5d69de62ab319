import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionItemText } from '../../hooks/actionItems/useActionItemText';
import { useOpenLink } from '../../hooks/useOpenLink';
import { IconButton, ListRow } from '../common';

const TILES_BY_KIND = {
  reschedule_request: { icon: 'swap-horizontal-outline', tone: 'warning' },
  unseen_change: { icon: 'eye-off-outline', tone: 'error' },
  missing_outcome: { icon: 'clipboard-outline', tone: 'info' },
  expiring_code: { icon: 'key-outline', tone: 'accent' },
};

const ActionItemRow = ({ item, timeZone, onPress }) => {
  const { t } = useTranslation();
  const { callPhone } = useOpenLink();
  const { name, title, subtitle } = useActionItemText(item, timeZone);
  const hasCallButton = item.kind === 'unseen_change' && item.phone !== null;

  return (
    <View style={styles.row}>
      <ListRow
        {...TILES_BY_KIND[item.kind]}
        title={title}
        subtitle={subtitle}
        hasChevron={!hasCallButton}
        onPress={onPress}
        style={styles.content}
      />
      {hasCallButton && (
        <IconButton
          icon="call"
          color="primary"
          label={t('protocol.actions.call', { name })}
          onPress={() => callPhone(item.phone)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});

export default ActionItemRow;
