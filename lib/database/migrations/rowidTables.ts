// A WITHOUT ROWID table stores its rows in key order. Ids arrive in random order, so each commit of
// a pull would rewrite pages throughout the table. A rowid table appends the rows, and only its
// narrow indexes are in key order. The columns and their order are those of version 1.
export const CONVERT_TO_ROWID_TABLES = `
  CREATE TABLE new_checklists (
    id TEXT NOT NULL PRIMARY KEY,
    projectId TEXT NOT NULL,
    equipmentId TEXT NOT NULL,
    templateId TEXT NOT NULL,
    templateVersion INTEGER NOT NULL,
    status TEXT NOT NULL, -- The server's status. submitted_pending is derived from the outbox.
    submittedBy TEXT,
    submittedAtLocal TEXT,
    recordedAtServer TEXT,
    deleted INTEGER NOT NULL,
    requiredCount INTEGER NOT NULL DEFAULT 0,
    answeredCount INTEGER NOT NULL DEFAULT 0,
    noCount INTEGER NOT NULL DEFAULT 0,
    openedSequence INTEGER
  );
  INSERT INTO new_checklists SELECT * FROM checklists;
  DROP TABLE checklists;
  ALTER TABLE new_checklists RENAME TO checklists;
  CREATE INDEX checklists_by_project ON checklists (projectId, deleted, status);
  CREATE INDEX deleted_checklists ON checklists (id) WHERE deleted;
  CREATE INDEX opened_checklists ON checklists (openedSequence) WHERE openedSequence IS NOT NULL;

  CREATE TABLE new_photos (
    id TEXT NOT NULL PRIMARY KEY,
    checklistId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    localUri TEXT,
    thumbnailUri TEXT,
    remotePath TEXT, -- NULL until the server has accepted the metadata.
    sizeBytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    takenBy TEXT NOT NULL,
    capturedAt TEXT NOT NULL,
    uploadState TEXT NOT NULL DEFAULT 'uploaded',
    attempts INTEGER NOT NULL DEFAULT 0,
    deleted INTEGER NOT NULL DEFAULT 0 -- True while a photo_delete item is pending.
  );
  INSERT INTO new_photos SELECT * FROM photos;
  DROP TABLE photos;
  ALTER TABLE new_photos RENAME TO photos;
  CREATE INDEX photos_by_question ON photos (checklistId, questionId);
  CREATE TRIGGER orphan_photo_files AFTER DELETE ON photos BEGIN
    INSERT OR IGNORE INTO orphaned_files VALUES (OLD.localUri), (OLD.thumbnailUri);
  END;

  CREATE TABLE new_answers (
    checklistId TEXT NOT NULL,
    questionId TEXT NOT NULL,
    value TEXT,
    id TEXT NOT NULL,
    answeredBy TEXT,
    capturedAt TEXT,
    valueRevisionId TEXT,
    replacedRevision TEXT,
    note TEXT,
    noteAuthorId TEXT,
    noteCapturedAt TEXT,
    noteRevisionId TEXT,
    updatedLocalAt TEXT,
    syncState TEXT NOT NULL DEFAULT 'synced',
    rejectReason TEXT,
    serverContent TEXT, -- NULL when the row itself is the server's record.
    PRIMARY KEY (checklistId, questionId)
  );
  INSERT INTO new_answers SELECT * FROM answers;
  DROP TABLE answers;
  ALTER TABLE new_answers RENAME TO answers;`;
