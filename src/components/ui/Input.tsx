import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { font, radius, size, space, useColors, useScheme } from '@/theme';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const IN_BROWSER = Platform.OS === 'web';

function phoneProps({ autoFocus, inputMode, multiline }: InputProps): TextInputProps {
  return {
    // A screen that is being presented has no window yet, and only the native view can wait for it.
    autoFocus,
    // An iPhone's number pads have no key that closes them, unless one is asked for.
    ...((inputMode === 'decimal' || inputMode === 'numeric') && { enterKeyHint: 'done' }),
    // iOS brings a field out from under the keyboard only if the field does not scroll itself.
    ...(multiline && { scrollEnabled: false }),
  };
}

/** The outlined box that `TextField` and `SearchField` share. */
export function Input(props: InputProps): ReactNode {
  const { invalid, leading, trailing, autoFocus, ref, onFocus, onBlur, style, ...rest } = props;
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? colors.clash : focused ? colors.accent : colors.line;

  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  useEffect(() => {
    // After every other effect, or a menu that is closing would take the focus back.
    if (autoFocus) queueMicrotask(() => input.current?.focus());
  }, [autoFocus]);

  return (
    <View style={[styles.box, { borderColor, backgroundColor: colors.panel }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        ref={input}
        aria-invalid={invalid}
        placeholderTextColor={colors.faint}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        onFocus={(event) => {
          setFocused(true);
          // react-native-web selects on a timer, which would swallow a quick first letter.
          if (IN_BROWSER && rest.selectTextOnFocus)
            (event.target as unknown as HTMLInputElement).select();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, { color: colors.text }, style]}
        {...(!IN_BROWSER && phoneProps(props))}
        {...rest}
        selectTextOnFocus={!IN_BROWSER && rest.selectTextOnFocus}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  leading: { paddingLeft: space.md },
  trailing: { maxWidth: '62%' },
  input: {
    // No line height: on iOS it pushes a single line off centre.
    fontFamily: font.large.fontFamily,
    fontSize: font.large.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.target, textAlignVertical: 'top' },
});
