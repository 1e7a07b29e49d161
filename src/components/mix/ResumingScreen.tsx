import { useEffect, useState, type ReactNode } from 'react';
import { KeyBadge } from '@/components/music';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Text } from '@/components/ui';
import { t } from '@/i18n';
import { readSessionCopy, type SessionCopy } from '@/services/sessionCopy';
import { PlayingPanel } from './PlayingPanel';

/** Shown while the library loads: after a crash, the playing track is back before anything else. */
export function ResumingScreen({ ownerId }: { ownerId: string | undefined }): ReactNode {
  const [copy, setCopy] = useState<SessionCopy>();
  useEffect(() => {
    readSessionCopy(ownerId).then(setCopy, () => setCopy(undefined));
  }, [ownerId]);

  const track = copy?.playing;
  return (
    <>
      {track && (
        <PlayingPanel
          testID="resuming"
          track={track}
          keyBadge={<KeyBadge large camelotKey={track.camelotKey} />}
          status={
            <Text variant="label" color="accent">
              {t('mix.resuming')}
            </Text>
          }
        />
      )}
      <ListSkeleton withHeader={!track} />
    </>
  );
}
