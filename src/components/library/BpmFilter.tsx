import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormText } from '@/components/editor/FormText';
import { typedBpmSchema } from '@/components/editor/trackForm';
import { Button, Column, Dialog, Row } from '@/components/ui';
import { rangeBetween, type NumberRange } from '@/domain/search';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/problems';
import { useFilters } from '@/state/filters';

const rangeSchema = z.object({ min: typedBpmSchema, max: typedBpmSchema });
const ENDS = rangeSchema.keyof().options;

export function BpmFilter({ onClose }: { onClose(): void }): ReactNode {
  const { bpm: current } = useFilters((state) => state.filters);
  const changeFilters = useFilters((state) => state.changeFilters);
  const { control, handleSubmit } = useForm({
    defaultValues: { min: String(current?.min ?? ''), max: String(current?.max ?? '') },
    resolver: zodResolver(rangeSchema, { error: describeIssue }),
  });

  function filterBy(bpm?: NumberRange): void {
    changeFilters({ bpm });
    onClose();
  }

  const apply = handleSubmit(({ min, max }) => filterBy(rangeBetween(min, max)));

  return (
    <Dialog
      title={t('common.bpm')}
      onClose={onClose}
      actions={
        <>
          {current && <Button variant="plain" label={t('common.clear')} onPress={filterBy} />}
          <Button label={t('library.filter.apply')} onPress={apply} />
        </>
      }
    >
      <Row gap="md" align="flex-start">
        {ENDS.map((end, at) => (
          <Column fill key={end}>
            <FormText
              control={control}
              name={end}
              label={t(`library.filter.${end}`)}
              autoFocus={at === 0}
              inputMode="decimal"
              onSubmitEditing={() => apply()}
            />
          </Column>
        ))}
      </Row>
    </Dialog>
  );
}
