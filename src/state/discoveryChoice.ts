import * as z from 'zod';
import { idSchema } from '@/domain/records';
import type { Slot } from '@/services/notebook';
import { useNotebook, useSlot } from './notebook';

const choiceSchema = z.object({ anyKey: z.boolean(), playlistId: idSchema }).partial();

type DiscoveryChoice = z.infer<typeof choiceSchema>;

const DISCOVERY: Slot<DiscoveryChoice> = { key: 'discovery', schema: choiceSchema };

/** How Discovered is narrowed. It is stored, so that tonight's crate is still chosen after a crash. */
export function useDiscoveryChoice(): DiscoveryChoice & {
  choose(change: DiscoveryChoice): Promise<void>;
} {
  const notebook = useNotebook();
  return {
    ...useSlot(DISCOVERY),
    choose: (change) =>
      notebook.write((edit) => edit.set(DISCOVERY, { ...edit.get(DISCOVERY), ...change })),
  };
}
