import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AccountSection } from '@/components/account/AccountSection';
import { PlanSection } from '@/components/plan/PlanSection';
import { FilesSection } from '@/components/transfer/FilesSection';
import { Column, Header, Screen, Scroll, Text } from '@/components/ui';
import { t } from '@/i18n';
import { useServices } from '@/state/services';
import { LibrarySection } from './LibrarySection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen(): ReactNode {
  const { SettingsExtra } = useServices();
  return (
    <Screen narrow title={t('settings.title')}>
      <Scroll>
        <Header title={t('settings.title')} />
        <Column padX="lg" gap="sm">
          <AccountSection />
          <PlanSection />
          <PreferencesSection />
          <LibrarySection />
          <FilesSection />
          {SettingsExtra && <SettingsExtra />}
          <Column padY="lg">
            <Text variant="caption" color="faint" align="center">
              {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
          </Column>
        </Column>
      </Scroll>
    </Screen>
  );
}
