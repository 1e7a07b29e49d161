import type { ReactNode } from 'react';
import { Choice, Group, Stepper } from '@/components/ui';
import { TOLERANCE_RANGE } from '@/domain/tempo';
import { t } from '@/i18n';
import { setPreferences, usePreferences } from '@/state/preferences';
import { PreferenceRow } from './PreferenceRow';

const THEMES = ['system', 'dark', 'light'] as const;

export function PreferencesSection(): ReactNode {
  const preferences = usePreferences();
  return (
    <Group title={t('settings.device')}>
      <PreferenceRow title={t('settings.tolerance')} hint={t('settings.toleranceHint')}>
        <Stepper
          label={t('settings.tolerance')}
          value={preferences.bpmTolerance}
          range={TOLERANCE_RANGE}
          unit="%"
          onChange={(bpmTolerance) => setPreferences({ bpmTolerance })}
        />
      </PreferenceRow>
      <PreferenceRow title={t('settings.theme')}>
        <Choice
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
        />
      </PreferenceRow>
    </Group>
  );
}
