CREATE TABLE segments (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('section', 'hotspot')),
  name text NOT NULL,
  geometry text NOT NULL,
  hazard boolean NOT NULL DEFAULT false,
  road text,
  direction text,
  opposite_segment_id text REFERENCES segments CHECK (opposite_segment_id <> id),
  active boolean NOT NULL DEFAULT true
);

-- updated_at has millisecond precision so that it equals its ISO 8601 form in the API.
CREATE TABLE segment_statuses (
  segment_id text PRIMARY KEY REFERENCES segments,
  delay_min integer NOT NULL CHECK (delay_min >= 0),
  delay_type text CHECK (delay_type IN ('congestion', 'accident', 'weather', 'roadworks', 'other')),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_by text
);

CREATE TABLE hazard_spots (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  description text NOT NULL,
  radius_m integer NOT NULL CHECK (radius_m >= 0),
  bearing_deg double precision
);

CREATE TABLE speed_checks (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  road_name text NOT NULL,
  valid_from timestamptz NOT NULL,
  valid_to timestamptz NOT NULL CHECK (valid_to > valid_from)
);
CREATE INDEX speed_checks_valid_to_index ON speed_checks (valid_to);

CREATE TABLE traffic_notices (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  headline text NOT NULL,
  text text NOT NULL,
  valid_from timestamptz NOT NULL,
  valid_to timestamptz NOT NULL CHECK (valid_to > valid_from),
  segment_ids text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX traffic_notices_valid_to_index ON traffic_notices (valid_to);
