import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { t } from '@/i18n';
import { WELCOMED } from '@/services/account/slots';
import { useNotebook, useSlot } from '@/state/notebook';
import { size, space, useIsWide } from '@/theme';
import { Button, Card, Column, Row, Screen, Scroll, Text, useAction } from '../ui';
import { SignInSteps } from './SignInSteps';
import { WelcomeArt } from './WelcomeArt';

/** On a shorter screen these would push "Continue offline" out of view. */
const HEIGHT_FOR = { art: 720, lead: 620 };

function Pitch({ wide }: { wide: boolean }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Column gap={wide ? 'xl' : 'md'}>
      <Text variant="label" color="accent" style={styles.wordmark}>
        {t('common.appName')}
      </Text>
      {(wide || height >= HEIGHT_FOR.art) && <WelcomeArt />}
      <Column gap="sm">
        <Text variant={wide ? 'ghost' : 'hero'} role="heading">
          {t('account.welcome.headline')}
        </Text>
        {(wide || height >= HEIGHT_FOR.lead) && (
          <Text variant="large" color="secondary">
            {t('account.welcome.lead')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

function ContinueOffline(): ReactNode {
  const notebook = useNotebook();
  const { run, busy } = useAction();
  return (
    <Column gap="sm">
      <Button
        variant="tonal"
        label={t('account.welcome.continueOffline')}
        busy={busy}
        onPress={() => run(() => notebook.write((edit) => edit.set(WELCOMED, true)))}
      />
      <Text color="secondary" align="center">
        {t('account.welcome.offlineHint')}
      </Text>
    </Column>
  );
}

export function Welcome(): ReactNode {
  const wide = useIsWide();
  if (useSlot(WELCOMED)) return <Redirect href="/library" />;

  // One tree for both widths, so that turning a tablet keeps what was typed.
  return (
    <Screen title={t('account.welcome.title')}>
      <Scroll form contentContainerStyle={[styles.page, wide && styles.widePage]}>
        <Row style={styles.halves}>
          {wide && (
            <Column fill>
              <Pitch wide />
            </Column>
          )}
          <Card fill style={wide ? styles.panel : styles.bare}>
            <SignInSteps
              intro={!wide && <Pitch wide={false} />}
              alternative={<ContinueOffline />}
              doneLabel={t('account.welcome.openLibrary')}
              onDone={() => router.replace('/library')}
            />
          </Card>
        </Row>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xxl, paddingBottom: space.xl, paddingHorizontal: space.xl },
  widePage: { maxWidth: 2 * size.form - 2 * space.xxl, justifyContent: 'center' },
  wordmark: { letterSpacing: 4 },
  halves: { gap: space.xxl + space.xl },
  panel: { maxWidth: 420, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  bare: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 0,
    overflow: 'visible',
    backgroundColor: 'transparent',
  },
});
