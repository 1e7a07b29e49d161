import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { t } from '@/i18n';
import { fontFamily, radius, space, useColors, useFontScale } from '@/theme';
import { TABS } from './tabs';

const LABEL_SIZE = 12;

/** The browser's tabs: a bar along the bottom, or a rail down the left. */
export function TabBar(props: BottomTabBarProps & { rail: boolean }): ReactNode {
  const { state, navigation, insets, rail } = props;
  const colors = useColors();
  const fontScale = useFontScale();
  // As on a phone, five labels in a row keep their size: there is no room for them to grow.
  const fontSize = LABEL_SIZE * (rail ? fontScale : 1);
  const current = state.routes[state.index]?.name;

  function open(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The stack of the tab in view answers this event by going back to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[
        rail ? styles.rail : styles.bar,
        { backgroundColor: colors.ground, borderColor: colors.line },
        { paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <View role="tablist" style={rail ? styles.column : styles.row}>
        {TABS.map(({ name, icon }) => {
          const selected = name === current;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => open(name)}
              style={[styles.tab, rail ? styles.railTab : styles.barTab]}
            >
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={23}
                color={selected ? 'accent' : 'faint'}
              />
              <Text
                variant="caption"
                color={selected ? 'accent' : 'faint'}
                style={[styles.label, { fontSize, lineHeight: fontSize + space.xs }]}
              >
                {t(`shell.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  rail: { borderRightWidth: 1, minWidth: 84 },
  row: { flexDirection: 'row', padding: space.xxs },
  column: { gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.lg },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.control,
  },
  barTab: { flex: 1, minHeight: 56 },
  railTab: { paddingHorizontal: space.sm, paddingVertical: space.md },
  label: { fontFamily: fontFamily.semiBold },
});
