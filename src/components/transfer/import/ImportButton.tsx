import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '@/components/ui';
import { t } from '@/i18n';
import { writesNothing, type ImportPlan } from '@/services/import/plan';
import { useIsWide } from '@/theme';
import { describeExtras } from './counts';
import { useLimitAhead } from './useLimitAhead';
import type { PickedFiles } from './usePickedFiles';
import type { Preview } from './usePreview';

interface ImportButtonProps {
  preview: Preview;
  picked: PickedFiles;
  onImport(plan: ImportPlan): void;
}

function describePlan(plan: ImportPlan): string | undefined {
  const { rows, writes, growth } = plan;
  if (writesNothing(plan)) {
    const anyTicked = rows.some((row) => row.planned);
    return t(anyTicked ? 'transfer.preview.nothingNew' : 'transfer.preview.nothingTicked');
  }
  const extras = describeExtras({
    lists: writes.lists,
    matches: growth.transition,
    updatedTracks: writes.knownTracks.length,
  });
  return extras.length > 0
    ? t('transfer.preview.including', { parts: extras.join(', ') })
    : undefined;
}

/** The preview's one main action, with what it will do or why it cannot yet. */
export function ImportButton({ preview, picked, onImport }: ImportButtonProps): ReactNode {
  const { plan, stale } = preview;
  const Layout = useIsWide() ? Row : Column;
  const asking = picked.files.some((file) => file.state === 'asking');
  const unreadable = !asking && plan.links.files.length === 0;
  const limit = useLimitAhead(plan);
  const warning = asking
    ? t('transfer.preview.answerFirst')
    : plan.choices.ticks.size > 0 && limit?.message;
  const note = warning || (!unreadable && describePlan(plan));

  return (
    <Layout gap="md" justify="flex-end">
      {!!note && (
        <Text
          color={warning ? 'stretch' : 'secondary'}
          align="center"
          role="status"
          style={styles.note}
        >
          {note}
        </Text>
      )}
      {unreadable ? (
        <Button label={t('transfer.start.choose')} onPress={picked.pick} />
      ) : (
        <Button
          label={t('transfer.preview.confirm', { count: plan.growth.track })}
          disabled={stale || asking || writesNothing(plan)}
          onPress={() => onImport(plan)}
        />
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
