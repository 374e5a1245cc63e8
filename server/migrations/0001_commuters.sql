CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now(),
  lead_minutes integer NOT NULL DEFAULT 30 CHECK (lead_minutes BETWEEN 5 AND 120),
  notify_delays boolean NOT NULL DEFAULT true,
  notify_speed_checks boolean NOT NULL DEFAULT true,
  drive_sound boolean NOT NULL DEFAULT true,
  hazard_distance_m integer NOT NULL DEFAULT 500 CHECK (hazard_distance_m IN (300, 500, 1000)),
  warnings_paused_until date,
  skip_public_holidays boolean NOT NULL DEFAULT false,
  locale text NOT NULL DEFAULT 'de' CHECK (locale IN ('de', 'en')),
  push_endpoint text UNIQUE
);

CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  start_lat double precision NOT NULL,
  start_lng double precision NOT NULL,
  end_lat double precision NOT NULL,
  end_lng double precision NOT NULL,
  segment_ids text[] NOT NULL CHECK (cardinality(segment_ids) > 0),
  polyline text NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);

-- The phone assigns slot ids and uploads them again after a new sign-in, so an id is unique only
-- within its route.
CREATE TABLE departure_slots (
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  id text NOT NULL,
  weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  time text NOT NULL CHECK (time ~ '^[0-2][0-9]:[0-5][0-9]$'),
  active boolean NOT NULL,
  trip text NOT NULL DEFAULT 'outbound' CHECK (trip IN ('outbound', 'return')),
  PRIMARY KEY (route_id, id)
);
-- With route_id, the index also finds one route's slot at a time that thousands of routes share.
CREATE INDEX departure_slots_schedule_index ON departure_slots (weekday, time, route_id) WHERE active;

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
