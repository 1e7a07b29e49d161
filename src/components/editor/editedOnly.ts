/** The fields that were edited, so that saving leaves alone whatever synced in to the others. */
export function editedOnly<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const edited = Object.entries(values).filter(([field]) => dirtyFields[field as keyof Values]);
  return Object.fromEntries(edited) as Partial<Values>;
}
