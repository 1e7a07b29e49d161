-- Pro given by the operator. Here and below, 'infinity' stands for no end.
ALTER TABLE users ADD COLUMN pro_granted_until timestamptz;

-- A purchase outlives its account, so that its buyer can come back to it and a refund stays known.
CREATE TABLE purchases (
  store text NOT NULL,
  original_transaction_id text NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  address_hash text NOT NULL,
  purchased_at timestamptz NOT NULL,
  signed_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- When Pro really ends: after the grace, or at the refund.
  ends_at timestamptz NOT NULL,
  PRIMARY KEY (store, original_transaction_id)
);

CREATE INDEX purchases_by_user ON purchases (user_id);
