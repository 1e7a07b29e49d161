import type { LimitedEntity } from '@/domain/limits';
import { t } from '@/i18n';
import { freeRoom, limitAhead, type ImportPlan } from '@/services/import/plan';
import { usePlan } from '@/state/notebook';

const COUNTED = {
  track: 'common.tracks',
  transition: 'common.matches',
  playlist: 'transfer.playlist',
} as const;

/** The free limit that the import would pass, and a sentence that says by how much. */
export function useLimitAhead(
  plan: ImportPlan,
): { entity: LimitedEntity; message: string } | undefined {
  const entity = usePlan() === 'free' && limitAhead(plan);
  if (!entity) return undefined;
  const wanted = t(COUNTED[entity], { count: plan.growth[entity] });
  return {
    entity,
    message: t('transfer.limit.message', { wanted, count: freeRoom(plan, entity) }),
  };
}
