import type { LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Button, Column, Divider, List, SectionLabel, Text, useOpenTrack } from '@/components/ui';
import { suggestions, type Moment } from '@/domain/suggestions';
import { t } from '@/i18n';
import { useDiscoveryChoice } from '@/state/discoveryChoice';
import { DiscoveryChips } from './DiscoveryChips';
import { suggestionItems, type SuggestionItem } from './suggestionItems';
import { SuggestionRow } from './SuggestionRow';
import { usePlay } from './usePlay';
import { useSaveMatch } from './useSaveMatch';

const AT_FIRST = { limit: 20, unfolded: false };

interface SuggestionListProps {
  moment: Moment;
  /** The playing track is live, so matches can be saved from it. */
  canSave: boolean;
  header: ReactElement | undefined;
}

export function SuggestionList({ moment, canSave, header }: SuggestionListProps): ReactNode {
  const list = useRef<LegendListRef>(null);
  const play = usePlay();
  const saveMatch = useSaveMatch();
  const openTrack = useOpenTrack();
  const { anyKey = false, playlistId } = useDiscoveryChoice();
  const playingId = moment.playing.id;
  const [shown, setShown] = useState({ playingId, ...AT_FIRST });
  const { limit, unfolded } = shown.playingId === playingId ? shown : AT_FIRST;
  const found = suggestions(moment, { anyKey, playlistId, limit });

  useLayoutEffect(() => {
    if (!list.current?.getState().scroll) return;
    void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [playingId]);

  function renderItem({ item }: { item: SuggestionItem }): ReactNode {
    switch (item.kind) {
      case 'label':
        return <SectionLabel title={item.title} aside={item.aside} />;
      case 'chips':
        return <DiscoveryChips />;
      case 'more':
        return (
          <Button
            variant="plain"
            label={t('mix.showAll', { count: item.count })}
            onPress={() => setShown({ playingId, limit, unfolded: true })}
          />
        );
      case 'remark':
        return (
          <Column padX="lg" padY="sm">
            <Text color="secondary">{item.text}</Text>
          </Column>
        );
      case 'row':
        return (
          <>
            <SuggestionRow
              testID={item.testID}
              suggestion={item.suggestion}
              onOpen={openTrack}
              onPlay={play}
              onSave={canSave ? (trackId) => saveMatch(playingId, trackId) : undefined}
            />
            <Divider />
          </>
        );
    }
  }

  return (
    <List
      ref={list}
      data={suggestionItems(moment, found, { anyKey, unfolded })}
      // By place, so that a Play redraws the rows in view and mounts few.
      keyExtractor={(_, index) => String(index)}
      ListHeaderComponent={header}
      estimatedItemSize={72}
      renderItem={renderItem}
      onEndReached={() => {
        if (found.discovered.length === limit) setShown({ playingId, limit: 2 * limit, unfolded });
      }}
    />
  );
}
