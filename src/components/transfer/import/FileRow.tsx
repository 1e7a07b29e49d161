import type { ReactNode } from 'react';
import { Column, IconButton, ListRow } from '@/components/ui';
import { t } from '@/i18n';
import { describeFileError } from '@/i18n/fileErrors';
import { joinFacts } from '@/i18n/format';
import type { PickedFile } from '@/services/import/pickedFiles';
import { FileActions, type FileActionsProps } from './FileActions';

const LOOKS = {
  read: { icon: 'document-text-outline', iconColor: 'secondary' },
  asking: { icon: 'help-circle-outline', iconColor: 'stretch' },
  refused: { icon: 'alert-circle-outline', iconColor: 'clash' },
  denied: { icon: 'lock-closed-outline', iconColor: 'clash' },
} as const;

function describeFile(file: PickedFile): string {
  switch (file.state) {
    case 'read': {
      const { tracks, nameless } = file.contents;
      return joinFacts(
        t('common.tracks', { count: tracks.length }),
        nameless > 0 && t('transfer.preview.nameless', { count: nameless }),
      );
    }
    case 'asking':
      return file.question.topic === 'columns'
        ? t('transfer.files.noColumns')
        : t('transfer.files.dateOrder', { text: file.question.text });
    case 'refused':
      return describeFileError(file.error);
    case 'denied':
      return t('transfer.files.denied');
  }
}

export function FileRow(props: FileActionsProps): ReactNode {
  const { file, picked } = props;
  const { name } = file.source;
  return (
    <Column testID="import-file">
      <ListRow
        {...LOOKS[file.state]}
        title={name}
        subtitle={describeFile(file)}
        trailing={
          <IconButton
            icon="close"
            color="faint"
            label={t('transfer.files.remove', { name })}
            onPress={() => picked.remove([file])}
          />
        }
      />
      <FileActions {...props} />
    </Column>
  );
}
