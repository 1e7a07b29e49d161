import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Column, Dialog, EmptyState, SearchField, type DialogProps } from '@/components/ui';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { TrackList } from './TrackList';
import type { PickerSearch } from './usePickerSearch';

interface PickerDialogProps extends Pick<DialogProps, 'title' | 'onClose' | 'actions' | 'sticky'> {
  search: PickerSearch;
  renderTrack(track: Track): ReactNode;
  onSubmit?(): void;
}

/** The search field and list that both pickers are made of. */
export function PickerDialog(props: PickerDialogProps): ReactNode {
  const { search, renderTrack, onSubmit, ...dialog } = props;
  const { text, setText, tracks } = search;
  // On a phone the keyboard would cover the best fits, and its Search key only puts it away.
  const hasKeys = Platform.OS === 'web';
  return (
    <Dialog tall {...dialog}>
      <Column fill gap="sm">
        <Column padX="lg">
          <SearchField
            autoFocus={hasKeys}
            placeholder={t('track.search')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={hasKeys ? onSubmit : undefined}
          />
        </Column>
        <TrackList
          tracks={tracks}
          queryKey={text}
          renderTrack={renderTrack}
          empty={
            <EmptyState
              icon={text ? 'search-outline' : 'musical-notes-outline'}
              title={text ? t('library.nothingFound') : t('track.picker.empty')}
              body={text ? t('track.picker.nothingFoundBody') : t('track.picker.emptyBody')}
            />
          }
        />
      </Column>
    </Dialog>
  );
}
