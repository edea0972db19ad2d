import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The accessibility label. */
  label: string;
  placeholder: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({
  label,
  placeholder,
  onChangeQuery,
  autoFocus,
  className = '',
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function updateQuery(query: string): void {
    setHasText(query !== '');
    onChangeQuery(query);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    updateQuery('');
  }

  return (
    <View className={`flex-row items-center gap-2 rounded-full bg-field pl-4 ${className}`}>
      <Icon name="search" size={20} color={colors.placeholder} />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={updateQuery}
        className="min-h-12 min-w-0 flex-1"
      />
      {hasText && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          variant="plain"
          onPress={clearQuery}
        />
      )}
    </View>
  );
}
