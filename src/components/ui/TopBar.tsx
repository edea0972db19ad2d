import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
  title?: string;
  /** Shows a close button instead of a back arrow. */
  isModal?: boolean;
  onBack: () => void;
  actions?: ReactNode;
}

/** The header of a stack screen. */
export function TopBar({ title, isModal = false, onBack, actions }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-2 pl-2 pr-5">
      <IconButton
        icon={isModal ? 'close' : 'arrow-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        variant="plain"
        onPress={onBack}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
