const TRACKED_TABLES = ['hikes', 'routes', 'media', 'places', 'hikePlaces'];

const CHANGE_TRIGGERS = TRACKED_TABLES.flatMap((table) =>
    ['Insert', 'Update', 'Delete'].map(
        (event) => `CREATE TRIGGER ${table}After${event} AFTER ${event} ON ${table} BEGIN
    UPDATE backupState SET changeCount = changeCount + 1;
END;`,
    ),
);

/** Part of schema version 1. The triggers count every write, whichever feature makes it. */
export const BACKUP_STATE_SCHEMA = `
CREATE TABLE backupState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    changeCount INTEGER NOT NULL DEFAULT 0,
    lastBackupSizeBytes INTEGER,
    pendingUnits TEXT
) STRICT;
INSERT INTO backupState (id) VALUES (1);
${CHANGE_TRIGGERS.join('\n')}
`;
