import { useState, type ReactNode } from 'react';
import { Button, CheckRow, Column, Dialog, Divider, ListRow, Menu, Text } from '@/components/ui';
import { COLUMN_FIELDS, type ColumnAnswer, type ColumnField } from '@/formats/reading';
import { cutText } from '@/domain/text';
import { t } from '@/i18n';
import { joinFacts } from '@/i18n/format';

const SAMPLE = { rows: 3, length: 30 };

interface ColumnsDialogProps {
  /** The table's first rows. */
  rows: string[][];
  suggested: ColumnAnswer;
  onAnswer(answer: ColumnAnswer): void;
  onClose(): void;
}

/** Asks what each column of an unknown table holds. */
export function ColumnsDialog({
  rows,
  suggested,
  onAnswer,
  onClose,
}: ColumnsDialogProps): ReactNode {
  const [fields, setFields] = useState(suggested.fields);
  const [hasHeader, setHasHeader] = useState(suggested.hasHeader);
  const [choosing, setChoosing] = useState<number>();
  const [header = []] = rows;
  const samples = rows.slice(hasHeader ? 1 : 0).slice(0, SAMPLE.rows);
  const hasTitle = fields.includes('title');

  const nameOf = (column: number): string =>
    (hasHeader && header[column]) || t('transfer.columns.numbered', { number: column + 1 });
  const labelOf = (field: ColumnField | undefined): string =>
    field ? t(`transfer.field.${field}`) : t('transfer.columns.ignore');

  function assign(field: ColumnField | undefined): void {
    const others = header.map((_, column) =>
      fields[column] === field ? undefined : fields[column],
    );
    setFields(others.map((other, column) => (column === choosing ? field : other)));
  }

  function answer(): void {
    onClose();
    onAnswer({ fields, hasHeader });
  }

  return (
    <>
      <Dialog
        flush
        sticky
        title={t('transfer.files.assign')}
        onClose={onClose}
        actions={
          <Button label={t('transfer.columns.confirm')} disabled={!hasTitle} onPress={answer} />
        }
      >
        {!hasTitle && (
          <Column padX="lg">
            <Text color="stretch">{t('transfer.columns.needsTitle')}</Text>
          </Column>
        )}
        <CheckRow
          title={t('transfer.columns.hasHeader')}
          checked={hasHeader}
          onChange={setHasHeader}
        />
        <Divider />
        {header.map((_, column) => (
          <ListRow
            key={column}
            chevron
            title={nameOf(column)}
            subtitle={joinFacts(...samples.map((row) => cutText(row[column] ?? '', SAMPLE.length)))}
            value={labelOf(fields[column])}
            selected={fields[column] !== undefined}
            onPress={() => setChoosing(column)}
          />
        ))}
      </Dialog>
      {choosing !== undefined && (
        <Menu
          title={nameOf(choosing)}
          items={[...COLUMN_FIELDS, undefined].map((field) => ({
            label: labelOf(field),
            onPress: () => assign(field),
          }))}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}
