import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Choice, Column, Row, Text } from '@/components/ui';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { PickedFile } from '@/services/import/pickedFiles';
import { space } from '@/theme';
import { ColumnsDialog } from './ColumnsDialog';
import type { PickedFiles } from './usePickedFiles';
import type { Preview } from './usePreview';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export interface FileActionsProps {
  file: PickedFile;
  picked: PickedFiles;
  preview: Preview;
}

function Actions({ note, children }: { note?: string | false; children: ReactNode }): ReactNode {
  return (
    <Column padX="lg" gap="xs" style={styles.actions}>
      {!!note && <Text>{note}</Text>}
      <Row wrap gap="sm">
        {children}
      </Row>
    </Column>
  );
}

function ListKinds({ file, preview }: FileActionsProps): ReactNode {
  const items = file.state === 'read' ? file.contents.lists : [];
  const unsure = preview.plan.lists.filter(({ item }) => item.maybeHistory && items.includes(item));
  return unsure.map(({ item, entity, name = '' }) => {
    const question =
      items.length > 1 ? t('transfer.files.listKind', { name }) : t('transfer.files.fileKind');
    return (
      <Actions key={item.sourceKey} note={question}>
        <Choice
          label={question}
          options={[
            { value: false, label: t('transfer.files.asPlaylist') },
            { value: true, label: t('transfer.files.asHistory') },
          ]}
          value={entity === 'session'}
          onChange={(asHistory) => preview.takeAsHistory(item, asHistory)}
        />
      </Actions>
    );
  });
}

function Answers({ file, picked }: FileActionsProps): ReactNode {
  // Holds the file rather than a flag, since a list hands this row on to other files.
  const [assigning, setAssigning] = useState<PickedFile>();
  if (file.state !== 'asking') return null;
  const { question } = file;

  if (question.topic === 'columns') {
    return (
      <Actions>
        <Button
          variant="tonal"
          label={t('transfer.files.assign')}
          onPress={() => setAssigning(file)}
        />
        {assigning === file && (
          <ColumnsDialog
            {...question}
            onAnswer={(columns) => picked.readAgain([file], { columns })}
            onClose={() => setAssigning(undefined)}
          />
        )}
      </Actions>
    );
  }

  const alike = picked.files.filter(
    (other) => other.state === 'asking' && other.question.topic === 'dateOrder',
  );
  return (
    <Actions
      note={alike.length > 1 && t('transfer.files.dateOrderShared', { count: alike.length })}
    >
      {DATE_ORDERS.map((dateOrder) => (
        <Button
          key={dateOrder}
          variant="tonal"
          label={formatDate(question[dateOrder])}
          onPress={() => picked.readAgain(alike, { dateOrder })}
        />
      ))}
    </Actions>
  );
}

/** What the user can do about one file: answer its question, or try it again. */
export function FileActions(props: FileActionsProps): ReactNode {
  const { file, picked } = props;
  if (file.state === 'asking') return <Answers {...props} />;

  if (file.state === 'denied') {
    const denied = picked.files.filter(({ state }) => state === 'denied');
    const chooseAgain = (): void => {
      picked.remove(denied);
      picked.pick();
    };
    return (
      <Actions>
        <Button
          variant="tonal"
          label={t('common.retry')}
          onPress={() => picked.readAgain(denied)}
        />
        <Button variant="plain" label={t('transfer.files.chooseAgain')} onPress={chooseAgain} />
      </Actions>
    );
  }

  return (
    <>
      <ListKinds {...props} />
      {file.answers && (
        <Actions>
          <Button
            variant="tonal"
            label={t(
              file.answers.columns
                ? 'transfer.files.changeColumns'
                : 'transfer.files.changeDateOrder',
            )}
            onPress={() => picked.readAgain([file])}
          />
        </Actions>
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: space.md } });
