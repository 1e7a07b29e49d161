-- Names this line of the database's history. A restore starts a new one.
CREATE TABLE sync_epoch (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO sync_epoch DEFAULT VALUES;

ALTER TABLE users
  ADD COLUMN version bigint NOT NULL DEFAULT 0,
  ADD COLUMN stored_bytes bigint NOT NULL DEFAULT 0;

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  -- The stamp, compared bytewise as on the devices.
  updated_at text COLLATE "C" NOT NULL,
  device_id text COLLATE "C" NOT NULL,
  is_tombstone boolean NOT NULL,
  deletion_received_at timestamptz,
  -- JSON as text: it is served without parsing, and jsonb would refuse an escaped NUL.
  payload text NOT NULL,
  PRIMARY KEY (user_id, entity, id)
);

-- The condition holds for every row. It keeps look-ups by id off this index, which the planner
-- otherwise picks for an account that has grown since statistics were last taken.
CREATE INDEX records_by_version ON records (user_id, version) WHERE version > 0;

CREATE INDEX records_to_purge ON records (deletion_received_at)
  WHERE deletion_received_at IS NOT NULL;
