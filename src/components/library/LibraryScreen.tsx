import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { LibraryAd } from '@/components/plan/LibraryAd';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Column, EmptyState, Header, Screen, Segments, Split } from '@/components/ui';
import { t } from '@/i18n';
import { useFromLibrary } from '@/state/notebook';
import { useIsWide } from '@/theme';
import { SEGMENTS, type Segment } from './segments';

const OPTIONS = SEGMENTS.map(({ name }) => ({ value: name, label: t(`library.segments.${name}`) }));

interface LibraryScreenProps {
  segment: Segment;
  /** The item shown beside the list, where there is room. */
  selectedId: string | undefined;
}

export function LibraryScreen({ segment, selectedId }: LibraryScreenProps): ReactNode {
  const { name, route, icon, summarize, List, Pane } = segment;
  const wide = useIsWide();
  const summary = useFromLibrary(summarize);

  function select(id?: string): void {
    router.setParams({ selected: id });
  }

  function open(id: string): void {
    Keyboard.dismiss();
    if (wide) select(id);
    else router.navigate(`${route}/${id}`);
  }

  const list = (
    <>
      <Header title={t('library.title')} subtitle={summary}>
        <SyncBadge />
      </Header>
      <Segments
        label={t('library.segments.label')}
        options={OPTIONS}
        value={name}
        onChange={(next) => router.setParams({ segment: next, selected: undefined })}
      />
      <Column fill>
        <List selectedId={wide ? selectedId : undefined} onOpen={open} />
      </Column>
      <LibraryAd />
    </>
  );

  const detail = selectedId ? (
    <Pane key={selectedId} id={selectedId} onClose={() => select()} onSelect={select} />
  ) : (
    <EmptyState icon={icon} title={t(`library.unselected.${name}`)} />
  );

  return (
    <Screen title={t('library.title')}>{wide ? <Split side={list}>{detail}</Split> : list}</Screen>
  );
}
