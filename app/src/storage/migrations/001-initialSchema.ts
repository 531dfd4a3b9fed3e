const QUEUE_COLUMNS = `
  id TEXT PRIMARY KEY,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sending', 'sent', 'failed')),
  attempt_count INTEGER NOT NULL DEFAULT 0,
  last_error TEXT,
  queued_at_ms INTEGER NOT NULL,
  sent_at_ms INTEGER`;

/** The triggers keep `queue_counts` current, because COUNT(*) slows down as the queue grows. */
function buildQueueObjects(table: string): string {
  const adjustCount = (row: 'NEW' | 'OLD', difference: '+ 1' | '- 1') =>
    `UPDATE queue_counts SET item_count = item_count ${difference}
     WHERE kind = '${table}' AND state = ${row}.state;`;
  return `
    INSERT INTO route_states (kind) VALUES ('${table}');
    INSERT INTO queue_counts (kind, state) VALUES
      ('${table}', 'pending'), ('${table}', 'sending'), ('${table}', 'sent'), ('${table}', 'failed');
    CREATE TRIGGER ${table}_count_insert AFTER INSERT ON ${table}
      BEGIN ${adjustCount('NEW', '+ 1')} END;
    CREATE TRIGGER ${table}_count_delete AFTER DELETE ON ${table}
      BEGIN ${adjustCount('OLD', '- 1')} END;
    CREATE TRIGGER ${table}_count_update AFTER UPDATE OF state ON ${table}
      BEGIN ${adjustCount('OLD', '- 1')} ${adjustCount('NEW', '+ 1')} END;
    CREATE INDEX ${table}_pending ON ${table} (queued_at_ms) WHERE state = 'pending';
    CREATE INDEX ${table}_sent ON ${table} (sent_at_ms) WHERE sent_at_ms IS NOT NULL;`;
}

export const INITIAL_SCHEMA = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mode TEXT NOT NULL DEFAULT 'auto',
    distance_threshold_m INTEGER NOT NULL DEFAULT 50,
    is_workout_sync_enabled INTEGER NOT NULL DEFAULT 1,
    workout_lookback_days INTEGER NOT NULL DEFAULT 30,
    workout_anchor TEXT,
    workout_since_ms INTEGER,
    server_url TEXT,
    server_revision INTEGER NOT NULL DEFAULT 0,
    is_token_refused INTEGER NOT NULL DEFAULT 0,
    gzip_support TEXT NOT NULL DEFAULT 'unknown',
    last_send_at_ms INTEGER
  );
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE recording_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reference_point_json TEXT NOT NULL DEFAULT 'null',
    last_fix_json TEXT NOT NULL DEFAULT 'null'
  );
  INSERT INTO recording_state (id) VALUES (1);

  CREATE TABLE route_states (
    kind TEXT PRIMARY KEY,
    failure_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at_ms INTEGER,
    retry_after_at_ms INTEGER,
    problem_code TEXT,
    problem_message TEXT
  );

  CREATE TABLE queue_counts (
    kind TEXT NOT NULL,
    state TEXT NOT NULL,
    item_count INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (kind, state)
  ) WITHOUT ROWID;

  CREATE TABLE positions (
    ${QUEUE_COLUMNS},
    recorded_at_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    altitude_m REAL,
    speed_mps REAL,
    UNIQUE (recorded_at_ms, lat, lon)
  );
  CREATE INDEX positions_by_state ON positions (state, recorded_at_ms);
  CREATE INDEX positions_waiting ON positions (recorded_at_ms, lat, lon) WHERE state <> 'sent';
  ${buildQueueObjects('positions')}

  CREATE TABLE workouts (
    ${QUEUE_COLUMNS},
    source_id TEXT NOT NULL UNIQUE,
    activity_type TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    distance_m REAL,
    energy_kcal REAL,
    route_availability TEXT NOT NULL DEFAULT 'missing',
    heart_rate_sample_count INTEGER NOT NULL DEFAULT 0,
    average_bpm INTEGER,
    max_bpm INTEGER
  );
  CREATE INDEX workouts_by_state ON workouts (state, attempt_count, start_ms);
  CREATE INDEX workouts_waiting ON workouts (start_ms) WHERE state <> 'sent';
  ${buildQueueObjects('workouts')}

  CREATE TABLE workout_samples (
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    series TEXT NOT NULL CHECK (series IN ('heartRate', 'route')),
    samples_json TEXT NOT NULL,
    PRIMARY KEY (workout_id, series)
  );

  CREATE TABLE photos (
    ${QUEUE_COLUMNS},
    asset_key TEXT NOT NULL UNIQUE,
    taken_at_ms INTEGER,
    lat REAL,
    lon REAL,
    file_name TEXT NOT NULL,
    width_px INTEGER NOT NULL,
    height_px INTEGER NOT NULL,
    byte_count INTEGER NOT NULL
  );
  CREATE INDEX photos_by_state ON photos (state, attempt_count, queued_at_ms);
  ${buildQueueObjects('photos')}

  CREATE TABLE deduplication_keys (
    kind TEXT NOT NULL,
    source_key TEXT NOT NULL,
    PRIMARY KEY (kind, source_key)
  ) WITHOUT ROWID;

  CREATE TABLE zones (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radius_m INTEGER NOT NULL
  );

  CREATE TABLE send_log (
    id INTEGER PRIMARY KEY,
    started_at_ms INTEGER NOT NULL,
    kind TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL,
    http_status INTEGER,
    outcome TEXT NOT NULL,
    message TEXT NOT NULL
  );
`;
