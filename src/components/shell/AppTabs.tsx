import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { fontFamily, useColors } from '@/theme';
import { TABS } from './tabs';

const { Trigger } = NativeTabs;

export function AppTabs(): ReactNode {
  const colors = useColors();
  const label = { fontFamily: fontFamily.semiBold };
  return (
    <NativeTabs
      backBehavior="history"
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
      backgroundColor={colors.ground}
      indicatorColor={colors.tint}
      rippleColor={colors.pressed}
      iconColor={{ default: colors.faint, selected: colors.accent }}
      labelStyle={{
        default: { ...label, color: colors.faint },
        selected: { ...label, color: colors.accent },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Trigger key={name} name={name} disableAutomaticContentInsets>
          <Trigger.Icon
            src={{
              default: <Trigger.VectorIcon family={Ionicons} name={`${icon}-outline`} />,
              selected: <Trigger.VectorIcon family={Ionicons} name={icon} />,
            }}
          />
          <Trigger.Label>{t(`shell.tabs.${name}`)}</Trigger.Label>
        </Trigger>
      ))}
    </NativeTabs>
  );
}
