import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common';

const OpenDirectionsButton = ({ visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documentId = visit.directionsDocId;
  return (
    <Button
      variant="tonal"
      icon="map-outline"
      label={t('documents.openDirections')}
      onPress={() => navigation.navigate('DocumentViewer', { documentId })}
    />
  );
};

export default OpenDirectionsButton;
