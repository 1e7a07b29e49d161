import type { ReactNode } from 'react';
import { EnergyMark, KeyBadge, TrackName, useTrackRowHeight } from '@/components/music';
import { Column, IconButton, RowFrame, Text } from '@/components/ui';
import { t } from '@/i18n';
import { formatBpm, joinFacts } from '@/i18n/format';
import type { TrackItem } from '@/services/import/contents';
import type { PlannedRow } from '@/services/import/plan';
import { useFontScale } from '@/theme';
import { describeAdjustments, describeChange, flagOf } from './rowRemarks';
import type { Preview } from './usePreview';

const REMARK_HEIGHT = 16;

const FLAG_COLORS = {
  new: 'fits',
  known: 'secondary',
  duplicate: 'stretch',
  both: 'stretch',
  sample: 'faint',
  unticked: 'faint',
} as const;

export function usePreviewRowHeight(): number {
  return useTrackRowHeight() + Math.ceil(REMARK_HEIGHT * useFontScale());
}

interface PreviewRowProps {
  row: PlannedRow;
  onEdit(item: TrackItem): void;
  onTick: Preview['tick'];
}

export function PreviewRow({ row, onEdit, onTick }: PreviewRowProps): ReactNode {
  const { item, track } = row.link;
  const ticked = row.status !== 'unticked';
  const flag = flagOf(row);
  const warning = joinFacts(describeChange(row), describeAdjustments(track));

  return (
    <RowFrame
      testID="import-row"
      style={{ height: usePreviewRowHeight() }}
      accessibilityHint={t('transfer.edit.title')}
      onPress={() => onEdit(item)}
      trailing={
        <IconButton
          role="checkbox"
          aria-checked={ticked}
          icon={ticked ? 'checkbox' : 'square-outline'}
          color={ticked ? 'accent' : 'faint'}
          label={t('transfer.rows.tick', { name: track.title })}
          onPress={() => onTick([item], !ticked)}
        />
      }
    >
      <KeyBadge camelotKey={track.camelotKey} greyed={!ticked} />
      <TrackName track={track} greyed={!ticked}>
        <Text variant="caption" color="faint" numberOfLines={1}>
          <Text variant="caption" color={warning && ticked ? 'stretch' : FLAG_COLORS[flag]}>
            {joinFacts((flag !== 'known' || !warning) && t(`transfer.rows.flag.${flag}`), warning)}
          </Text>
          {[track.genre, track.mood].map((fact) => (fact ? ` · ${fact}` : '')).join('')}
        </Text>
      </TrackName>
      <Column align="flex-end">
        <Text variant="row" color={ticked && track.bpm !== undefined ? 'text' : 'faint'}>
          {formatBpm(track.bpm)}
        </Text>
        <EnergyMark energy={track.energy} />
      </Column>
    </RowFrame>
  );
}
