import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  attempt,
  Button,
  Header,
  IconButton,
  MenuButton,
  PromptDialog,
  Row,
} from '@/components/ui';
import { findLive } from '@/domain/library';
import { isEditOf, type SetDraft } from '@/domain/setDraft';
import { t } from '@/i18n';
import { discardDraft, saveDraft } from '@/services/setDraft';
import { useFromLibrary, useNotebook } from '@/state/notebook';

interface DraftHeaderProps {
  draft: SetDraft;
  /** Shows the inputs, where they are not already beside the set. */
  onAdjust?(): void;
}

export function DraftHeader({ draft, onAdjust }: DraftHeaderProps): ReactNode {
  const notebook = useNotebook();
  const original = useFromLibrary(
    (library) => draft.source && findLive(library, 'set', draft.source.id),
  );
  const [saving, setSaving] = useState<{ asNew: boolean }>();
  const replaced = saving?.asNew ? undefined : original;
  const title = original?.name ?? t('build.newSet');

  async function save(name: string): Promise<void> {
    const { id } = await saveDraft(notebook, name, saving?.asNew);
    router.push(`/build/set/${id}`);
  }

  return (
    <Header eyebrow={original ? t('build.editing') : t('build.unsaved')} title={title}>
      <Row gap="xs">
        {onAdjust && (
          <IconButton icon="options-outline" label={t('build.adjust')} onPress={onAdjust} />
        )}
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
    </Header>
  );
}
