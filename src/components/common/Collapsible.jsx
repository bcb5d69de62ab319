import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSection } from './CardGroup';
import ListRow from './ListRow';
import { useLayoutAnimation } from './MotionProvider';

const Collapsible = ({ children, ...rowProps }) => {
  const animateNextLayout = useLayoutAnimation();
  const [isExpanded, setIsExpanded] = useState(false);

  const toggleExpanded = () => {
    animateNextLayout();
    setIsExpanded(!isExpanded);
  };

  return (
    <View>
      <ListRow
        {...rowProps}
        onPress={toggleExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        trailingIconColor="text"
        touchableProps={{ 'aria-expanded': isExpanded }}
      />
      {isExpanded && <CardSection style={styles.body}>{children}</CardSection>}
    </View>
  );
};

const styles = StyleSheet.create({ body: { paddingTop: 0 } });

export default Collapsible;
