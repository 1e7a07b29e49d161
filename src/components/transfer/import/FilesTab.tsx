import type { ReactElement, ReactNode } from 'react';
import { Divider, List } from '@/components/ui';
import { byUrgency } from '@/services/import/pickedFiles';
import { size } from '@/theme';
import { FileRow } from './FileRow';
import type { PickedFiles } from './usePickedFiles';
import type { Preview } from './usePreview';

interface FilesTabProps {
  picked: PickedFiles;
  preview: Preview;
  header: ReactElement | null;
}

const Separator = (): ReactNode => <Divider />;

export function FilesTab({ picked, preview, header }: FilesTabProps): ReactNode {
  return (
    <List
      data={byUrgency(picked.files)}
      keyExtractor={(_, index) => String(index)}
      estimatedItemSize={size.target}
      renderItem={({ item }) => <FileRow file={item} picked={picked} preview={preview} />}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
    />
  );
}
