-- One row: the last time that any worker ran its heartbeat task.
CREATE TABLE worker_heartbeat (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  recorded_at timestamptz NOT NULL
);
