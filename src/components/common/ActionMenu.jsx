import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CardGroup from './CardGroup';
import Dialog from './Dialog';
import HeaderButton from './HeaderButton';
import ListRow from './ListRow';
import { runAfterDismissal } from './runAfterDismissal';

/** `actions` is a list of `{label, icon, onPress, isDestructive, disabled}`. */
export const ActionSheet = ({ actions, ...dialogProps }) => {
  const runAction = onPress => {
    dialogProps.onDismiss();
    runAfterDismissal(onPress);
  };

  return (
    <Dialog {...dialogProps}>
      <CardGroup>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            {...rowProps}
            key={label}
            title={label}
            hasChevron={false}
            onPress={() => runAction(onPress)}
          />
        ))}
      </CardGroup>
    </Dialog>
  );
};

/** A header button that opens an ActionSheet. */
const ActionMenu = ({ title, label, actions }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buttonLabel = label ?? t('common.moreOptions');
  return (
    <>
      <HeaderButton
        icon="ellipsis-horizontal"
        label={buttonLabel}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title ?? buttonLabel}
        actions={actions}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};

export default ActionMenu;
