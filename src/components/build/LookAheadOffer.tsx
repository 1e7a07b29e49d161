import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { provenByLookingAhead, type SetDraft } from '@/domain/setDraft';
import { createPacer } from '@/formats/pacer';
import { t } from '@/i18n';
import { useLibrary } from '@/state/notebook';

// Lets the set itself paint before the second search begins.
const HEAD_START_MS = 50;

/** Looks ahead in the background, and speaks up if that would prove more of the draft. */
export function LookAheadOffer({
  draft,
  onAccept,
}: {
  draft: SetDraft;
  onAccept(): void;
}): ReactNode {
  const library = useLibrary();
  const inView = useIsFocused();
  const [gain, setGain] = useState(0);

  useEffect(() => {
    if (!inView) return;
    const search = new AbortController();
    const timer = setTimeout(() => {
      provenByLookingAhead(library, draft, createPacer(search)).then(setGain, (error: unknown) => {
        if (!search.signal.aborted) console.error(error);
      });
    }, HEAD_START_MS);
    return () => {
      clearTimeout(timer);
      search.abort();
    };
  }, [library, draft, inView]);

  if (gain <= 0) return null;
  return (
    <Card padX="md" padY="sm">
      <Row gap="sm">
        <Column fill>
          <Text role="status">{t('build.wouldProve', { count: gain })}</Text>
        </Column>
        <Button variant="tonal" label={t('build.mode.lookAhead')} onPress={onAccept} />
      </Row>
    </Card>
  );
}
