/** SQL for a row of `records` as the JSON text of a `Change`. */
export const CHANGE_JSON = `
  '{"entity":"' || entity || '","op":"' || CASE WHEN is_tombstone THEN 'delete' ELSE 'upsert' END
    || '","payload":' || payload || '}'`;
