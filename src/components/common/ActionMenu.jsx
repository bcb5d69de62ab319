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
const ActionMenu = ({ title, actions }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};

export default ActionMenu;
