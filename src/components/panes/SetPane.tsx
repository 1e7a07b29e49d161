import { useState, type ReactNode } from 'react';
import { EnergyCurve } from '@/components/charts/EnergyCurve';
import { MissingRecord } from '@/components/deleted/MissingRecord';
import { useFollow } from '@/components/mix/useFollow';
import { describeSet } from '@/components/sets/describeSet';
import { RehearseButton } from '@/components/sets/RehearseButton';
import { SetMenu } from '@/components/sets/SetMenu';
import { StepList } from '@/components/sets/StepList';
import { ExportDialog } from '@/components/transfer/ExportDialog';
import { Button, Column, Heading, IconButton, Row, TopBar } from '@/components/ui';
import { findLive } from '@/domain/library';
import { placeSteps, summarizeSet } from '@/domain/sets';
import { t } from '@/i18n';
import { savedSetEditor } from '@/services/setSteps';
import { useLibrary, useNotebook } from '@/state/notebook';
import type { PaneProps } from './PaneScreen';

export function SetPane({ id, onClose }: PaneProps): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const { followSet } = useFollow();
  const [exporting, setExporting] = useState(false);
  const set = findLive(library, 'set', id);

  if (!set) {
    return (
      <>
        <TopBar onBack={onClose} />
        <MissingRecord entity="set" id={id} />
      </>
    );
  }

  const steps = placeSteps(library, set.steps, set.bpmTolerance);
  return (
    <>
      <TopBar onBack={onClose}>
        <IconButton
          icon="share-outline"
          label={t('common.export')}
          onPress={() => setExporting(true)}
        />
        <SetMenu set={set} onDeleted={onClose} />
      </TopBar>
      <StepList
        key={id}
        steps={steps}
        editor={savedSetEditor(notebook, id)}
        tolerance={set.bpmTolerance}
        header={
          <>
            <Column gap="md">
              <Heading title={set.name} subtitle={describeSet(summarizeSet(steps))} />
              <Row wrap gap="sm">
                <Button icon="play" label={t('set.play')} onPress={() => followSet(id)} />
                <RehearseButton steps={steps} />
              </Row>
            </Column>
            <EnergyCurve tracks={steps.map((placed) => placed.ref.track)} />
          </>
        }
      />
      <ExportDialog entity="set" id={id} visible={exporting} onClose={() => setExporting(false)} />
    </>
  );
}
