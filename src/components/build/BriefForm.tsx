import type { ReactNode } from 'react';
import {
  Button,
  Choice,
  Column,
  Divider,
  Field,
  Row,
  Scroll,
  Stepper,
  Text,
} from '@/components/ui';
import { PLAN_MODES } from '@/domain/planner/plan';
import { TOLERANCE_RANGE } from '@/domain/tempo';
import { t } from '@/i18n';
import { BriefOptions } from './BriefOptions';
import { LengthField } from './LengthField';
import { TrackField } from './TrackField';
import type { BriefInputs } from './useBrief';

interface BriefFormProps {
  header: ReactNode;
  inputs: BriefInputs;
  onGenerate(): void;
}

export function BriefForm({ header, inputs, onGenerate }: BriefFormProps): ReactNode {
  const { brief, change, start, requestStart } = inputs;
  return (
    <>
      <Scroll>
        {header}
        <Column gap="lg" padX="lg" padY="lg">
          <TrackField
            label={t('build.start')}
            prompt={t('build.chooseStart')}
            track={start}
            onPick={({ id }) => requestStart(id)}
          />
          <LengthField length={brief.length} onChange={(length) => change({ length })} />
          <Row wrap justify="space-between">
            <Text variant="row">{t('build.tolerance')}</Text>
            <Stepper
              label={t('build.tolerance')}
              unit="%"
              value={brief.tolerance}
              range={TOLERANCE_RANGE}
              onChange={(tolerance) => change({ tolerance })}
            />
          </Row>
          <Field label={t('build.mode.label')} hint={t(`build.mode.hint.${brief.mode}`)}>
            <Choice
              label={t('build.mode.label')}
              options={PLAN_MODES.map((value) => ({ value, label: t(`build.mode.${value}`) }))}
              value={brief.mode}
              onChange={(mode) => change({ mode })}
            />
          </Field>
          <BriefOptions inputs={inputs} />
        </Column>
      </Scroll>
      <Divider />
      <Column padX="lg" padY="md">
        <Button
          icon="color-wand-outline"
          label={t('build.generate')}
          disabled={!start}
          onPress={onGenerate}
        />
      </Column>
    </>
  );
}
