import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import HeaderButton from './HeaderButton';
import IconText from './IconText';
import Text from './Text';
import { useHasLargeText } from './useTextScale';

const BackButton = () => {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <HeaderButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
};

const Eyebrow = ({ icon, children }) =>
  icon ? (
    <IconText icon={icon}>{children}</IconText>
  ) : (
    <Text variant="secondary" numberOfLines={2}>
      {children}
    </Text>
  );

const LargeHeader = ({
  title,
  eyebrow,
  eyebrowIcon,
  actions,
  hasBackButton = false,
}) => {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      <View style={styles.title}>
        {Boolean(eyebrow) && !hasLargeText && (
          <Eyebrow icon={eyebrowIcon}>{eyebrow}</Eyebrow>
        )}
        <Text variant={hasLargeText ? 'rowTitle' : 'title'} role="heading">
          {title}
        </Text>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
};

const StackHeader = ({ title, actions, hasBackButton = true }) => {
  const hasLargeText = useHasLargeText();
  if (!title && !actions && !hasBackButton) {
    return null;
  }
  return (
    <View style={styles.header}>
      <View style={styles.side}>{hasBackButton && <BackButton />}</View>
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            variant={hasLargeText ? 'label' : 'section'}
            role="heading"
            numberOfLines={3}
            align={hasLargeText ? 'left' : 'center'}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.actions, !hasLargeText && styles.side]}>
        {actions}
      </View>
    </View>
  );
};

const ScreenHeader = ({ variant, ...headerProps }) =>
  variant === 'large' ? (
    <LargeHeader {...headerProps} />
  ) : (
    <StackHeader {...headerProps} />
  );

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  side: { minWidth: sizes.touchTarget },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});

export default ScreenHeader;
