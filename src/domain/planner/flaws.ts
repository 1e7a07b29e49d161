/** What is wrong with a set, gravest first: the first that differs decides between two sets. */
export interface Flaws {
  /** Steps into a locked or closing track that are neither proven nor within the tolerance. */
  jumps: number;
  /** Places left empty at the end, and places by which a lock came early. */
  missing: number;
  /** Auto steps that clash in key although a match or a fitting key could have followed. */
  needlessClashes: number;
  /** Auto steps, plus the cost of straying from the energy shape or repeating an earlier take. */
  unproven: number;
  /** The sum of the priorities of the matches used, where 1 is best. */
  priorities: number;
  roughness: number;
}

export const NO_FLAWS: Flaws = {
  jumps: 0,
  missing: 0,
  needlessClashes: 0,
  unproven: 0,
  priorities: 0,
  roughness: 0,
};

export function compareFlaws(a: Flaws, b: Flaws): number {
  return (
    a.jumps - b.jumps ||
    a.missing - b.missing ||
    a.needlessClashes - b.needlessClashes ||
    a.unproven - b.unproven ||
    a.priorities - b.priorities ||
    a.roughness - b.roughness
  );
}
