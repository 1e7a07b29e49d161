import { useEffect, type ReactNode } from 'react';
import { PreferenceRow } from '@/components/settings/PreferenceRow';
import { attempt, Choice, Group, ListRow, useAction } from '@/components/ui';
import { useAccount } from '@/state/account';
import { useNotebook, usePlan } from '@/state/notebook';
import { createDeveloperTools } from './tools';

const PLANS = [
  { value: 'free', label: 'Free' },
  { value: 'pro', label: 'Pro' },
] as const;

const GENERATED_SIZES = [10_000, 100_000];

export function DeveloperSection(): ReactNode {
  const tools = createDeveloperTools(useNotebook());
  const plan = usePlan();
  const signedIn = useAccount() !== undefined;
  const { run, busy } = useAction();

  useEffect(() => void Object.assign(globalThis, { developerTools: tools }), [tools]);

  return (
    <Group title="Developer">
      <PreferenceRow
        title="Switch plan"
        hint={signedIn ? 'The next sync puts the account’s plan back.' : undefined}
      >
        <Choice
          label="Switch plan"
          options={PLANS}
          value={plan}
          onChange={(next) => attempt(() => tools.setPlan(next))}
        />
      </PreferenceRow>
      <ListRow
        icon="flask-outline"
        title="Load the sample library"
        subtitle="Invented, and within the free limits"
        disabled={busy}
        onPress={() => run(tools.loadSample, 'Sample library loaded')}
      />
      {GENERATED_SIZES.map((size) => (
        <ListRow
          key={size}
          icon="layers-outline"
          title={`Generate ${size.toLocaleString('en')} tracks`}
          subtitle="With years of use in proportion"
          disabled={busy}
          onPress={() => run(() => tools.loadGenerated(size), 'Library generated')}
        />
      ))}
    </Group>
  );
}
