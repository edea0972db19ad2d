import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks before the back arrow, the swipe gesture or Android Back discards the chosen shops. */
export function DiscardChoicesDialog({
  hasUnsavedChoices,
}: {
  hasUnsavedChoices: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChoices, ({ data }) => setBlockedAction(data.action));

  function discardChoices(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('csv.discard.title')}
      message={t('csv.discard.message')}
      confirmLabel={t('csv.discard.confirm')}
      onConfirm={discardChoices}
      onClose={() => setBlockedAction(null)}
    />
  );
}
