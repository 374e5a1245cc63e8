-- A webcam is never deleted, so it keeps its favourites and its hidden flag if it returns.
CREATE TABLE webcams (
  id text PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('motorway', 'regional')),
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- Path and query below the provider's image base URL. The query can hold a credential.
  upstream_path text NOT NULL,
  is_in_catalogue boolean NOT NULL DEFAULT true,
  is_hidden boolean NOT NULL DEFAULT false,
  active boolean GENERATED ALWAYS AS (is_in_catalogue AND NOT is_hidden) STORED,
  -- All three hold the start time of a fetch, so the order in which fetches end is irrelevant.
  fetch_claimed_at timestamptz,
  fetch_succeeded_at timestamptz,
  fetch_failed_at timestamptz,
  is_source_available boolean GENERATED ALWAYS AS (
    coalesce(fetch_succeeded_at > fetch_failed_at, fetch_failed_at IS NULL)
  ) STORED
);

-- Only the latest frame of each webcam: there is no licence to archive frames.
CREATE TABLE webcam_frames (
  webcam_id text PRIMARY KEY REFERENCES webcams ON DELETE CASCADE,
  taken_at timestamptz(3) NOT NULL,
  content_hash text NOT NULL,
  media_type text NOT NULL,
  content bytea NOT NULL,
  thumbnail bytea NOT NULL
);

-- The outcome of the catalogue sync. last_error is null when the last attempt succeeded.
CREATE TABLE webcam_providers (
  source text PRIMARY KEY CHECK (source IN ('motorway', 'regional')),
  last_attempt_at timestamptz NOT NULL,
  last_success_at timestamptz,
  last_error text
);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  webcam_id text NOT NULL REFERENCES webcams ON DELETE CASCADE,
  added_at timestamptz NOT NULL,
  sort_order integer NOT NULL,
  PRIMARY KEY (user_id, webcam_id)
);
