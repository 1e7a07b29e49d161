import { StyleSheet, type TextStyle } from 'react-native';

/** A ready-made style per token. A browser draws these much faster than styles made in a render. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  tokens: Readonly<Record<Name, Value>>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, Style>);
}
