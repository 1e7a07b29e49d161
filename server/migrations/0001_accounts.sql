CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX tokens_by_user ON tokens (user_id);

-- One row per address, so that the count of attempts outlives each code.
CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  -- Null once the code has been used.
  code_hash text,
  expires_at timestamptz NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  attempts_renew_at timestamptz NOT NULL
);

-- In the shape that rate-limiter-flexible expects. Counters are not worth a write to the log.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
