import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { attempt, Button, MenuButton, Pill, PromptDialog, Row } from '@/components/ui';
import type { DjSet } from '@/domain/records';
import { isEditOf, type SetDraft } from '@/domain/setDraft';
import { t } from '@/i18n';
import { discardDraft, saveDraft } from '@/services/setDraft';
import { useNotebook } from '@/state/notebook';

interface DraftBarProps {
  draft: SetDraft;
  /** The saved set that the draft was opened from. */
  original: DjSet | undefined;
  /** Shows the inputs, where they are not already beside the set. */
  onAdjust?(): void;
}

export function DraftBar({ draft, original, onAdjust }: DraftBarProps): ReactNode {
  const notebook = useNotebook();
  const [saving, setSaving] = useState<{ asNew: boolean }>();
  const replaced = saving?.asNew ? undefined : original;
  const title = original?.name ?? t('build.newSet');

  async function save(name: string): Promise<void> {
    const { id } = await saveDraft(notebook, name, saving?.asNew);
    router.push(`/build/set/${id}`);
  }

  return (
    <>
      <Row gap="xs" padX="lg" padY="sm">
        <Row fill>
          {onAdjust && <Pill icon="options-outline" label={t('build.adjust')} onPress={onAdjust} />}
        </Row>
        <MenuButton
          title={title}
          items={[
            original !== undefined && {
              icon: 'copy-outline',
              label: t('build.saveAsNew'),
              onPress: () => setSaving({ asNew: true }),
            },
            {
              icon: 'trash-outline',
              label: original ? t('build.discardChanges') : t('build.discard'),
              danger: true,
              onPress: () => attempt(() => discardDraft(notebook), t('build.discarded')),
            },
          ]}
        />
        <Button label={t('build.save')} onPress={() => setSaving({ asNew: false })} />
      </Row>
      {saving && (
        <PromptDialog
          title={saving.asNew ? t('build.saveAsNew') : t('build.save')}
          placeholder={t('build.namePlaceholder')}
          initialValue={replaced?.name}
          hint={replaced && t(isEditOf(draft, replaced) ? 'build.saveOver' : 'build.saveBeside')}
          onSubmit={save}
          onClose={() => setSaving(undefined)}
        />
      )}
    </>
  );
}
