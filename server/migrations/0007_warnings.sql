-- slot_id has no foreign key, because the log outlives an edited or deleted route.
CREATE TABLE warnings (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  slot_id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('delay', 'speedcheck')),
  departure_date date NOT NULL,
  departs_at timestamptz NOT NULL,
  -- The value of routes.updated_at that the evaluation read.
  route_version timestamptz NOT NULL,
  payload jsonb NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sending', 'sent', 'failed')),
  failure_reason text,
  created_at timestamptz NOT NULL,
  claimed_at timestamptz,
  sent_at timestamptz,
  -- Prevents a second warning after the slot's time was edited.
  UNIQUE (user_id, slot_id, kind, departure_date),
  -- Prevents a second warning after the route was recreated with new slot ids.
  UNIQUE (departs_at, user_id, kind)
);
CREATE INDEX warnings_unfinished_index ON warnings (state) WHERE state IN ('pending', 'sending');
-- Serves the retention, and the summary as an index-only scan.
CREATE INDEX warnings_created_at_index ON warnings (created_at, kind, state, failure_reason);
