import type { ReactNode } from 'react';
import { Card, Choice, Text } from '@/components/ui';
import { t } from '@/i18n';
import { formatClock } from '@/i18n/format';
import type { TrackItem } from '@/services/import/contents';
import type { Target } from '@/services/import/linkTracks';

interface DuplicateChoiceProps {
  track: TrackItem;
  twin: Target;
  keepBoth: boolean;
  onChange(keepBoth: boolean): void;
}

export function DuplicateChoice({
  track,
  twin,
  keepBoth,
  onChange,
}: DuplicateChoiceProps): ReactNode {
  const [theirs, ours] = [twin, track].map(
    ({ durationSeconds }) => durationSeconds && formatClock(durationSeconds * 1000),
  );
  const sentences = [
    t(twin.stored ? 'transfer.edit.twinInLibrary' : 'transfer.edit.twinInFiles'),
    theirs && ours && theirs !== ours && t('transfer.edit.lengths', { theirs, ours }),
  ];
  return (
    <Card gap="xs">
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      <Choice
        label={t('transfer.edit.duplicate')}
        options={[
          { value: false, label: t('transfer.edit.link') },
          { value: true, label: t('transfer.edit.keepBoth') },
        ]}
        value={keepBoth}
        onChange={onChange}
      />
      {!keepBoth && <Text color="secondary">{t('transfer.edit.fillsOnly')}</Text>}
    </Card>
  );
}
