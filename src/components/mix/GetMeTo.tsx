import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { RouteDialog } from '@/components/routes/RouteDialog';
import { IconButton, Pill } from '@/components/ui';
import type { Track } from '@/domain/records';
import type { Moment } from '@/domain/suggestions';
import { t } from '@/i18n';
import { useDiscoveryChoice } from '@/state/discoveryChoice';
import { useFontScale } from '@/theme';
import { useFollow } from './useFollow';

// Narrower than this, the words would leave the search field too little room for its own.
const ROOM_FOR_WORDS = 370;

export function GetMeTo({ from, played }: { from: Track; played: Moment['played'] }): ReactNode {
  const [open, setOpen] = useState(false);
  const { followRoute } = useFollow();
  const { playlistId } = useDiscoveryChoice();
  const roomy = useWindowDimensions().width / useFontScale() >= ROOM_FOR_WORDS;
  const control = { label: t('mix.getMeTo'), onPress: () => setOpen(true) };
  return (
    <>
      {roomy ? (
        <Pill color="accent" {...control} />
      ) : (
        <IconButton icon="navigate-outline" variant="tonal" {...control} />
      )}
      {open && (
        <RouteDialog
          from={from}
          playedIds={Array.from(played.keys())}
          playlistId={playlistId}
          onFollow={followRoute}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
