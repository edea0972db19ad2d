import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';

export function AuthorAvatar({ nickname }: { nickname: string }): ReactElement {
  const [initial = ''] = Array.from(nickname.toUpperCase());
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-field">
      <AppText weight="bold" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}
