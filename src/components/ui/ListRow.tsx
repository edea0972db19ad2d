import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';

const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 bg-group px-4 py-3';

interface ListRowProps {
  icon: IconName;
  title: string;
  /** The current value, or what the row does. */
  detail?: string;
  /** Without it the row only displays `detail`. */
  onPress?: () => void;
  /** Marks a row that opens a page outside the app. */
  isExternal?: boolean;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function ListRow({
  icon,
  title,
  detail,
  onPress,
  isExternal = false,
  isDestructive = false,
  isBusy = false,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';
  const content = (
    <>
      <IconCircle icon={icon} color={colors[color]} />
      <View className="flex-1">
        <AppText variant="title" color={color}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" color="secondary" className="mt-0.5">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isExternal ? 'link' : 'button'}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-card`}
    >
      {content}
      {isBusy ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon
          name={isExternal ? 'open-in-new' : 'chevron-right'}
          size={isExternal ? 20 : 24}
          color={colors.placeholder}
        />
      )}
    </Pressable>
  );
}
