// Tables have no foreign keys, because a pulled row can arrive before its parent.
export const INITIAL_USER_SCHEMA = `
  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    displayName TEXT NOT NULL
  ) WITHOUT ROWID;

  -- Exactly one row.
  CREATE TABLE pull_state (
    cursor TEXT,
    lastSyncAt TEXT,
    projectIds TEXT NOT NULL DEFAULT '[]',
    pulledRowCount INTEGER NOT NULL DEFAULT 0,
    remainingRowCounts TEXT
  );
  INSERT INTO pull_state DEFAULT VALUES;

  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    site TEXT NOT NULL,
    memberIds TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE equipment (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL,
    tag TEXT NOT NULL,
    name TEXT NOT NULL,
    equipmentType TEXT NOT NULL,
    location TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE templates (
    id TEXT,
    version INTEGER,
    title TEXT NOT NULL,
    kind TEXT NOT NULL,
    equipmentType TEXT NOT NULL,
    requiredCount INTEGER NOT NULL,
    PRIMARY KEY (id, version)
  ) WITHOUT ROWID;

  CREATE TABLE sections (
    templateId TEXT,
    templateVersion INTEGER,
    id TEXT,
    title TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    PRIMARY KEY (templateId, templateVersion, id)
  ) WITHOUT ROWID;

  CREATE TABLE questions (
    templateId TEXT,
    templateVersion INTEGER,
    id TEXT,
    sectionId TEXT NOT NULL,
    type TEXT NOT NULL,
    required INTEGER NOT NULL,
    "order" INTEGER NOT NULL,
    text TEXT NOT NULL,
    referenceImageIds TEXT NOT NULL,
    PRIMARY KEY (templateId, templateVersion, id)
  ) WITHOUT ROWID;

  CREATE TABLE reference_images (
    id TEXT PRIMARY KEY,
    remotePath TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    mediaType TEXT NOT NULL,
    localUri TEXT,
    downloadState TEXT NOT NULL DEFAULT 'pending'
  ) WITHOUT ROWID;

  CREATE TABLE checklists (
    id TEXT PRIMARY KEY,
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
  ) WITHOUT ROWID;
  CREATE INDEX checklists_by_project ON checklists (projectId, deleted, status);
  CREATE INDEX deleted_checklists ON checklists (id) WHERE deleted;
  CREATE INDEX opened_checklists ON checklists (openedSequence) WHERE openedSequence IS NOT NULL;

  CREATE TABLE answers (
    checklistId TEXT,
    questionId TEXT,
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
  ) WITHOUT ROWID;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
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
  ) WITHOUT ROWID;
  CREATE INDEX photos_by_question ON photos (checklistId, questionId);

  -- Files that no row refers to any more. They are deleted after the commit.
  CREATE TABLE orphaned_files (path TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TRIGGER orphan_photo_files AFTER DELETE ON photos BEGIN
    INSERT OR IGNORE INTO orphaned_files VALUES (OLD.localUri), (OLD.thumbnailUri);
  END;

  -- An item is deleted once the server has accepted it.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    entityId TEXT NOT NULL,
    checklistId TEXT NOT NULL,
    questionId TEXT,
    changeKey TEXT NOT NULL, -- Equal for items that change the same field, photo or submit.
    state TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    errorCode TEXT,
    error TEXT,
    createdAt TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX outbox_by_question ON outbox (checklistId, questionId);
  CREATE INDEX pending_submits ON outbox (checklistId) WHERE kind = 'submit' AND state = 'pending';

  CREATE TABLE notices (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    name TEXT NOT NULL
  );`;

export const INITIAL_ACCOUNTS_SCHEMA = `
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    displayName TEXT NOT NULL,
    isActive INTEGER NOT NULL,
    unsyncedCount INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;`;
