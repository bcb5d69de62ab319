import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licences from '../../../assets/licences.json';
import {
  Dialog,
  ListCard,
  Screen,
  Text,
  useListProps,
} from '../../components/common';
import { spacing } from '../../theme';

const LicencesScreen = () => {
  const { t } = useTranslation();
  const listProps = useListProps();
  const [selectedItem, setSelectedItem] = useState(null);

  return (
    <Screen title={t('settings.licences.title')} scroll={false}>
      <FlashList
        {...listProps}
        data={licences}
        keyExtractor={item => item.name}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            {t('settings.licences.message')}
          </Text>
        }
        renderItem={({ item }) => (
          <ListCard
            title={item.name}
            subtitle={item.licence}
            onPress={() => setSelectedItem(item)}
          />
        )}
      />
      {selectedItem && (
        <Dialog
          visible
          title={selectedItem.name}
          onDismiss={() => setSelectedItem(null)}
        >
          <Text variant="secondary">{selectedItem.text}</Text>
        </Dialog>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md },
});

export default LicencesScreen;
