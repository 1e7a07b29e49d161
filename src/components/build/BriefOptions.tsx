import { useState, type ReactNode } from 'react';
import { PoolChip } from '@/components/playlists/PoolChip';
import { Card, Choice, Column, Field, Icon, Row, RowFrame, Text } from '@/components/ui';
import { ENERGY_SHAPES } from '@/domain/planner/energyShapes';
import { LENGTH_UNITS } from '@/domain/planner/request';
import { livePlaylists } from '@/domain/playlists';
import { ASSUMED_TRACK_SECONDS } from '@/domain/sets';
import { findLiveTrack } from '@/domain/tracks';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';
import { useFromLibrary } from '@/state/notebook';
import { TrackField } from './TrackField';
import { DEFAULT_AMOUNT, type BriefInputs } from './useBrief';

/** Folded away until wanted. The fold names the options that are set, so none acts unseen. */
export function BriefOptions({ inputs }: { inputs: BriefInputs }): ReactNode {
  const { brief, change, start } = inputs;
  const { mode, length, playlistId, shape, closingTrackId } = brief;
  const [open, setOpen] = useState(false);
  const playlists = useFromLibrary(livePlaylists);
  const closing = useFromLibrary((library) =>
    closingTrackId === undefined ? undefined : findLiveTrack(library, closingTrackId),
  );
  const chosen = joinFacts(
    playlists.find(({ id }) => id === playlistId)?.name,
    shape && t(`build.shape.${shape}`),
    closing && t('build.closesWith', { name: closing.title }),
  );
  const shapes = [undefined, ...ENERGY_SHAPES].map((value) => ({
    value,
    label: t(`build.shape.${value ?? 'any'}`),
  }));

  return (
    <>
      <Card padX={undefined} padY={undefined}>
        <RowFrame aria-expanded={open} onPress={() => setOpen(!open)}>
          <Icon name="options-outline" color="secondary" />
          <Column fill padY="sm">
            <Text variant="row">{t('build.options')}</Text>
            {chosen !== '' && (
              <Text color="accent" numberOfLines={2}>
                {chosen}
              </Text>
            )}
          </Column>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="faint" />
        </RowFrame>
      </Card>
      {open && (
        <>
          {playlists.length > 0 && (
            <Field label={t('build.pool')}>
              <Row>
                <PoolChip playlistId={playlistId} onChange={(id) => change({ playlistId: id })} />
              </Row>
            </Field>
          )}
          <Field
            label={t('build.countBy')}
            hint={
              length.unit === 'minutes'
                ? t('build.minutesHint', { minutes: ASSUMED_TRACK_SECONDS / 60 })
                : undefined
            }
          >
            <Choice
              label={t('build.countBy')}
              options={LENGTH_UNITS.map((value) => ({ value, label: t(`build.unit.${value}`) }))}
              value={length.unit}
              onChange={(unit) =>
                unit !== length.unit && change({ length: { unit, amount: DEFAULT_AMOUNT[unit] } })
              }
            />
          </Field>
          {mode === 'lookAhead' ? (
            <>
              <Field label={t('build.shape.label')}>
                <Choice
                  label={t('build.shape.label')}
                  options={shapes}
                  value={shape}
                  onChange={(value) => change({ shape: value })}
                />
              </Field>
              <TrackField
                label={t('build.closing')}
                prompt={t('build.chooseClosing')}
                track={closing}
                exclude={start && [start.id]}
                onPick={({ id }) => change({ closingTrackId: id })}
                clear={{
                  label: t('build.clearClosing'),
                  onPress: () => change({ closingTrackId: undefined }),
                }}
              />
            </>
          ) : (
            <Text color="secondary">{t('build.moreWithLookAhead')}</Text>
          )}
        </>
      )}
    </>
  );
}
