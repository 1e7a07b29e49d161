import { LIST_ENTITIES, type ListEntity } from '@/domain/trackLists';
import { t } from '@/i18n';

interface Extras {
  lists: readonly { entity: ListEntity }[];
  matches: number;
  updatedTracks: number;
}

/** What an import brings besides new tracks: "12 playlists", "40 nights". */
export function describeExtras({ lists, matches, updatedTracks }: Extras): string[] {
  const counts = [
    ...LIST_ENTITIES.map(
      (entity) =>
        [`transfer.${entity}`, lists.filter((list) => list.entity === entity).length] as const,
    ),
    ['common.matches', matches] as const,
    ['transfer.preview.updates', updatedTracks] as const,
  ];
  return counts.filter(([, count]) => count > 0).map(([key, count]) => t(key, { count }));
}
