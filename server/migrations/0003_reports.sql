CREATE TABLE jam_reports (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  heading_deg double precision,
  category text CHECK (category IN ('accident', 'congestion', 'weather', 'roadworks')),
  voice_key text,
  voice_duration_s integer,
  state text NOT NULL DEFAULT 'received' CHECK (state IN ('received', 'reviewed', 'rejected'))
);
CREATE INDEX jam_reports_user_index ON jam_reports (user_id, created_at);
CREATE INDEX jam_reports_received_at_index ON jam_reports (received_at);
CREATE INDEX jam_reports_inbox_index ON jam_reports (received_at) WHERE state = 'received';

-- An upload is attached to its report once jam_reports.voice_key names it.
CREATE TABLE voice_messages (
  report_id uuid PRIMARY KEY REFERENCES jam_reports ON DELETE CASCADE,
  key text NOT NULL UNIQUE,
  media_type text NOT NULL,
  duration_s integer NOT NULL,
  content bytea NOT NULL,
  uploaded_at timestamptz NOT NULL
);
