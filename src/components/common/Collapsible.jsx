import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSection } from './CardGroup';
import ListRow from './ListRow';
import { useLayoutAnimation } from './MotionProvider';

/** Keeps its own state unless `isExpanded` is given. */
const Collapsible = ({ isExpanded, onToggle, children, ...rowProps }) => {
  const animateNextLayout = useLayoutAnimation();
  const [isLocallyExpanded, setIsLocallyExpanded] = useState(false);
  const isOpen = isExpanded ?? isLocallyExpanded;

  const toggleExpanded = () => {
    animateNextLayout();
    setIsLocallyExpanded(!isOpen);
    onToggle?.(!isOpen);
  };

  return (
    <View>
      <ListRow
        {...rowProps}
        onPress={toggleExpanded}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        trailingIconColor="text"
        touchableProps={{ 'aria-expanded': isOpen }}
      />
      {isOpen && <CardSection style={styles.body}>{children}</CardSection>}
    </View>
  );
};

const styles = StyleSheet.create({ body: { paddingTop: 0 } });

export default Collapsible;
