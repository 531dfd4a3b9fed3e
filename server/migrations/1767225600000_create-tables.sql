-- Up Migration

CREATE TABLE positions (
  id uuid PRIMARY KEY,
  recorded_at timestamptz(3) NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  altitude_m double precision,
  speed_mps double precision,
  received_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX positions_recorded_at_index ON positions (recorded_at, id);

CREATE TABLE workouts (
  id uuid PRIMARY KEY,
  source_id text NOT NULL UNIQUE,
  activity_type text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  distance_m double precision,
  energy_kcal double precision,
  received_at timestamptz(3) NOT NULL DEFAULT now()
);

-- In both sample tables, sample_index keeps samples with the same timestamp distinct and in order.
CREATE TABLE workout_heart_rates (
  workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
  recorded_at timestamptz(3) NOT NULL,
  sample_index integer NOT NULL,
  bpm integer NOT NULL,
  PRIMARY KEY (workout_id, recorded_at, sample_index)
);

CREATE TABLE workout_route_points (
  workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
  recorded_at timestamptz(3) NOT NULL,
  sample_index integer NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  PRIMARY KEY (workout_id, recorded_at, sample_index)
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  taken_at timestamptz(3),
  lat double precision,
  lon double precision,
  jpeg bytea NOT NULL,
  received_at timestamptz(3) NOT NULL DEFAULT now()
);
