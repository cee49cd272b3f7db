import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type StyleProp,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';

import { createStylesHook, useTheme } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import type { TextVariant } from './typography';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
  variant?: TextVariant;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onBlur?: () => void;
}

export function TextInput(props: TextInputProps): ReactElement {
  const { variant = 'body', isInvalid, leading, trailing, style, onBlur, ...inputProps } = props;
  const { colors, colorScheme, typography } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight, ...textStyle } = typography[variant];

  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame, style]}>
      {leading}
      <NativeTextInput
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[textStyle, styles.input, inputProps.multiline && [styles.multilineInput, { lineHeight }]]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.warning },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
