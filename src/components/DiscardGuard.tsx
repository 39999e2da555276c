import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks for confirmation before going back from a form with unsaved changes. After saving, leave
 * with `replace` or `popTo`, which skip the confirmation.
 */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      cancelLabel={t('common.discard.cancel')}
      confirmLabel={t('common.discard.confirm')}
      onClose={() => setBlockedAction(null)}
      onConfirm={discardChanges}
    />
  );
}
