import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { fontFamilies, radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useIsCompact } from './useTextScale';

const MAX_BADGE_COUNT = 99;
const MAX_LABEL_SCALE = 1.15;

const Tab = ({ options, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { title, tabBarIconName, tabBarBadge: count } = options;
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? t('common.tabWithUnread', { title, count }) : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          isCompact && styles.compactIndicator,
          isSelected && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <Icon
          name={isSelected ? tabBarIconName : `${tabBarIconName}-outline`}
          size={22}
          color={color}
        />
        {Boolean(count) && (
          <Badge size={18} maxFontSizeMultiplier={1} style={styles.badge}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Badge>
        )}
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isCompact ? 1 : MAX_LABEL_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
};

/** Reads the screen options `title`, `tabBarIconName` and `tabBarBadge`. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { colors } = useTheme();

  const selectTab = (route, isSelected) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
};

/** The value for a bottom tab navigator's `tabBar` prop. */
export const renderTabBar = props => <TabBar {...props} />;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
  },
  // Widths follow the labels, so a long label takes space from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  indicator: {
    width: 56,
    maxWidth: '100%',
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  compactIndicator: { width: sizes.touchTarget },
  badge: {
    position: 'absolute',
    top: -3,
    left: '56%',
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    // Paper divides its line height by the font scale, which this text does not follow.
    lineHeight: 18,
  },
});
