import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';

const Tile = ({ tone, size, borderRadius, ...viewProps }) => (
  <View
    {...viewProps}
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius,
        backgroundColor: useTheme().tones[tone].background,
      },
    ]}
  />
);

/** Returns `size`, enlarged if needed to hold `contentSize` points of scaled text. */
const useScaledSize = (size, contentSize) =>
  Math.max(size, contentSize * useWindowDimensions().fontScale);

const getInitials = name => {
  const [first, ...rest] = name.trim().split(/\s+/);
  return [first, ...rest.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};

export const Avatar = ({ name, tone = 'primary', size = sizes.iconTile }) => (
  <Tile
    aria-hidden
    tone={tone}
    size={useScaledSize(size, 36)}
    borderRadius={radii.field}
  >
    <Text variant="bodyStrong" color={tone}>
      {getInitials(name)}
    </Text>
  </Tile>
);

export const NumberBadge = ({ number }) => (
  <Tile tone="primary" size={useScaledSize(30, 24)} borderRadius={radii.full}>
    <Text variant="label" color="primary">
      {number}
    </Text>
  </Tile>
);

const IconTile = ({ icon, tone = 'primary', size = sizes.iconTile }) => (
  <Tile
    tone={tone}
    size={size}
    borderRadius={(size * radii.field) / sizes.iconTile}
  >
    <Icon name={icon} size={size / 2} color={tone} />
  </Tile>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
