import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../theme/tokens';
import { MAX_FONT_SCALE, textVariants } from '../../theme/typography';
import { useFontStyle } from './AppText';

/** `value` and `maxLength` are omitted because both break Japanese composition on iOS. */
export interface AppTextInputProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  ref?: Ref<TextInput>;
}

/** The themed input inside `TextField` and `SearchField`, which draw the focus indicator. */
export function AppTextInput({ defaultValue, ...props }: AppTextInputProps): ReactElement {
  const fontStyle = useFontStyle('interface', 'regular');
  // React Native sends a changed `defaultValue` to the native view, as it does with `value`.
  const [initialText] = useState(defaultValue);
  return (
    <TextInput
      defaultValue={initialText}
      keyboardAppearance="dark"
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        fontStyle,
        {
          fontSize: textVariants.title.fontSize,
          color: colors.text,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
      ]}
      {...props}
    />
  );
}
