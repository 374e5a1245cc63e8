-- One row holds all weeks of a segment at one 15-minute step of the week in Vienna time. The row
-- count is therefore constant after the first week, and so is the number that a request reads.
CREATE TABLE delay_history (
  weekday smallint NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  -- HH:MM
  time text COLLATE "C" NOT NULL,
  segment_id text NOT NULL REFERENCES segments ON DELETE CASCADE,
  -- For example {"2027-03-01": 4, "2027-03-08": 0}.
  delay_min_by_date jsonb NOT NULL,
  PRIMARY KEY (weekday, time, segment_id)
);
