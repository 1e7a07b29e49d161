import { useState, type ReactNode } from 'react';
import { Column, Divider } from '@/components/ui';
import { t } from '@/i18n';
import { usePlan } from '@/state/notebook';
import { useServices } from '@/state/services';

/** The app's one ad: on the free plan only, and gone without a trace if it fails to load. */
export function LibraryAd(): ReactNode {
  const { AdSlot } = useServices();
  const plan = usePlan();
  const [failed, setFailed] = useState(false);
  if (plan === 'pro' || failed) return null;
  return (
    <Column role="group" aria-label={t('plan.advertisement')}>
      <Divider />
      <AdSlot onFail={() => setFailed(true)} />
    </Column>
  );
}
