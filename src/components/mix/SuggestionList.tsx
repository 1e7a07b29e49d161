import type { LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Column, Divider, List, SectionLabel, Text, useOpenTrack } from '@/components/ui';
import { suggestions, type Moment } from '@/domain/suggestions';
import { useDiscoveryChoice } from '@/state/discoveryChoice';
import { DiscoveryChips } from './DiscoveryChips';
import { suggestionItems, type SuggestionItem } from './suggestionItems';
import { SUGGESTION_HEIGHT, SuggestionRow } from './SuggestionRow';
import { usePlay } from './usePlay';
import { useSaveMatch } from './useSaveMatch';

const PAGE = 30;

interface SuggestionListProps {
  moment: Moment;
  /** The playing track is live, so matches can be saved from it. */
  canSave: boolean;
}

export function SuggestionList({ moment, canSave }: SuggestionListProps): ReactNode {
  const list = useRef<LegendListRef>(null);
  const play = usePlay();
  const saveMatch = useSaveMatch();
  const openTrack = useOpenTrack();
  const { anyKey = false, playlistId } = useDiscoveryChoice();
  const playingId = moment.playing.id;
  const [scrolled, setScrolled] = useState({ playingId, limit: PAGE });
  const limit = scrolled.playingId === playingId ? scrolled.limit : PAGE;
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
      data={suggestionItems(moment, found, anyKey)}
      keyExtractor={({ kind }, index) => kind + index}
      getItemType={({ kind }) => kind}
      estimatedItemSize={SUGGESTION_HEIGHT}
      renderItem={renderItem}
      onEndReached={() => {
        if (found.discovered.length === limit) setScrolled({ playingId, limit: 2 * limit });
      }}
    />
  );
}
