import { BACKUP_STATE_SCHEMA } from './backupState';

export const SCHEMA_VERSION_1 = `
CREATE TABLE hikes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    startAt TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    movingTimeSec INTEGER,
    distanceM REAL,
    ascentM REAL,
    descentM REAL,
    maxAltM REAL,
    avgHr INTEGER,
    maxHr INTEGER,
    energyKcal REAL,
    source TEXT NOT NULL,
    healthWorkoutId TEXT UNIQUE,
    importFingerprint TEXT,
    edited INTEGER NOT NULL,
    coverMediaId TEXT REFERENCES media (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    notes TEXT NOT NULL,
    foldedTitle TEXT NOT NULL,
    foldedNotes TEXT NOT NULL
) STRICT;
CREATE INDEX hikesByStart ON hikes (startAt, id);
CREATE INDEX hikesByDistance ON hikes (distanceM);
CREATE INDEX hikesByCover ON hikes (coverMediaId);
CREATE INDEX hikesByFingerprint ON hikes (importFingerprint);

CREATE TABLE routes (
    hikeId TEXT PRIMARY KEY REFERENCES hikes (id) ON DELETE CASCADE,
    pointCount INTEGER NOT NULL,
    points BLOB NOT NULL
) STRICT;

CREATE TABLE routeOutlines (
    hikeId TEXT PRIMARY KEY REFERENCES routes (hikeId) ON DELETE CASCADE,
    minLat REAL NOT NULL,
    maxLat REAL NOT NULL,
    minLon REAL NOT NULL,
    maxLon REAL NOT NULL,
    outline BLOB NOT NULL
) STRICT;

CREATE TABLE media (
    id TEXT PRIMARY KEY,
    hikeId TEXT NOT NULL REFERENCES hikes (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    fileUri TEXT NOT NULL UNIQUE,
    sizeBytes INTEGER NOT NULL,
    contentHash TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    durationSec REAL,
    takenAt TEXT,
    takenAtLocal TEXT,
    lat REAL,
    lon REAL,
    addedAt TEXT NOT NULL
) STRICT;
CREATE INDEX mediaByHike ON media (hikeId, coalesce(takenAt, addedAt), id);
CREATE INDEX mediaByContent ON media (contentHash);

CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    providerId TEXT,
    createdAt TEXT NOT NULL,
    notes TEXT NOT NULL,
    foldedName TEXT NOT NULL
) STRICT;
CREATE INDEX placesByLat ON places (lat);
CREATE INDEX placesByProvider ON places (providerId);

CREATE TABLE hikePlaces (
    hikeId TEXT NOT NULL REFERENCES hikes (id) ON DELETE CASCADE,
    placeId TEXT NOT NULL REFERENCES places (id) ON DELETE CASCADE,
    reached INTEGER NOT NULL,
    PRIMARY KEY (hikeId, placeId)
) STRICT, WITHOUT ROWID;
CREATE INDEX hikePlacesByPlace ON hikePlaces (placeId, reached);

CREATE TABLE dismissedSuggestions (
    hikeId TEXT NOT NULL REFERENCES hikes (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    PRIMARY KEY (hikeId, name, lat, lon)
) STRICT, WITHOUT ROWID;

CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastBackupAt TEXT,
    maxHeartRateBpm INTEGER,
    onlineMapEnabled INTEGER,
    healthPermissionAsked INTEGER NOT NULL DEFAULT 0,
    backupReminderDismissedAt TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);
${BACKUP_STATE_SCHEMA}
`;
