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

const DISCOVERED_AT_FIRST = 20;
// Whatever is drawn beyond the screen is drawn again at every Play.
const DRAWN_AHEAD = 40;
const ROW_HEIGHT = 100;

interface SuggestionListProps {
  moment: Moment;
  /** The playing track is live, so matches can be saved from it. */
  canSave: boolean;
  header: ReactElement | undefined;
}

export function SuggestionList({ moment, canSave, header }: SuggestionListProps): ReactNode {
  const list = useRef<LegendListRef>(null);
  const scrolled = useRef(false);
  const play = usePlay();
  const saveMatch = useSaveMatch();
  const openTrack = useOpenTrack();
  const { anyKey = false, playlistId } = useDiscoveryChoice();
  const playingId = moment.playing.id;
  const [unfoldedFor, unfold] = useState<string>();
  const [extent, setExtent] = useState({ playingId, limit: DISCOVERED_AT_FIRST });
  const limit = extent.playingId === playingId ? extent.limit : DISCOVERED_AT_FIRST;
  const found = suggestions(moment, { anyKey, playlistId, limit });

  useLayoutEffect(() => {
    if (scrolled.current) void list.current?.scrollToOffset({ offset: 0, animated: false });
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
            onPress={() => unfold(item.playingId)}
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
              onSave={canSave ? saveMatch : undefined}
            />
            <Divider />
          </>
        );
    }
  }

  return (
    <List
      ref={list}
      data={suggestionItems(moment, found, { anyKey, unfolded: unfoldedFor === playingId })}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={DRAWN_AHEAD}
      renderItem={renderItem}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y > 0;
      }}
      onEndReached={() => {
        if (found.discovered.length === limit) setExtent({ playingId, limit: 2 * limit });
      }}
    />
  );
}
