import type { RecentlyDeleted } from '@/domain/deleted';
import type { Library } from '@/domain/library';
import { trackRef } from '@/domain/tracks';
import { formatDate, formatTitle } from '@/i18n/format';

export function deletedName(library: Library, item: RecentlyDeleted): string {
  switch (item.entity) {
    case 'track':
      return item.payload.title;
    case 'transition':
      return [item.payload.fromTrackId, item.payload.toTrackId]
        .map((id) => formatTitle(trackRef(library, id).track))
        .join(' → ');
    case 'session':
      return item.payload.name ?? formatDate(item.payload.startedAt);
    default:
      return item.payload.name;
  }
}
