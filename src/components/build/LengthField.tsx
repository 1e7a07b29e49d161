import type { ReactNode } from 'react';
import { Choice, Column, Row, Stepper, Text } from '@/components/ui';
import type { SetLength } from '@/domain/planner/request';
import { SET_LENGTH_RANGE } from '@/domain/sets';
import { t } from '@/i18n';

const UNITS = {
  tracks: { range: SET_LENGTH_RANGE, presets: [5, 10, 20, 40, 60] },
  minutes: { range: { min: 10, max: 480 }, presets: [30, 60, 90, 120, 240] },
} as const;

interface LengthFieldProps {
  length: SetLength;
  onChange(length: SetLength): void;
}

export function LengthField({ length: { unit, amount }, onChange }: LengthFieldProps): ReactNode {
  const { range, presets } = UNITS[unit];
  const label = t(`build.lengthIn.${unit}`);
  const change = (value: number): void => onChange({ unit, amount: value });
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="row">{label}</Text>
        <Stepper label={label} value={amount} range={range} onChange={change} />
      </Row>
      <Choice<number>
        label={label}
        options={presets.map((value) => ({ value, label: String(value) }))}
        value={amount}
        onChange={change}
      />
    </Column>
  );
}
