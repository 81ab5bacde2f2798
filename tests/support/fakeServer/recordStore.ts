import { hash, randomUUID } from 'node:crypto';

import { buildEmptyAnswer, buildJpegBytes, buildReferenceImage, TEAMMATE, USER } from './records';

const TABLES = [
  'projects',
  'equipment',
  'templates',
  'referenceImages',
  'checklists',
  'answers',
  'photos',
];

/** The fake server's data: an append-only log of records, in which a cursor is an index. */
export function createRecordStore() {
  const log = [];
  const filesByPath = new Map();

  function addRecords(recordsByTable) {
    for (const [table, records] of Object.entries(recordsByTable)) {
      log.push(...records.map((record) => ({ table, record })));
    }
  }

  function getRecord(table, id) {
    return log.findLast((entry) => entry.table === table && entry.record.id === id)?.record;
  }

  function updateRecord(table, id, changes) {
    const record = { ...getRecord(table, id), ...changes };
    addRecords({ [table]: [record] });
    return record;
  }

  /** Stores an edit, by default the teammate's value on the first checklist. */
  function addAnswer({
    checklistId = 'checklist-1',
    questionId,
    field = 'value',
    content,
    answeredBy = TEAMMATE.id,
    capturedAt = new Date().toISOString(),
    revisionId = randomUUID(),
    replacedRevision = null,
  }) {
    const emptyAnswer = buildEmptyAnswer(checklistId, questionId);
    const changes =
      field === 'value'
        ? { value: content, answeredBy, capturedAt, valueRevisionId: revisionId, replacedRevision }
        : {
            note: content,
            noteAuthorId: answeredBy,
            noteCapturedAt: capturedAt,
            noteRevisionId: revisionId,
          };
    const answer = getRecord('answers', emptyAnswer.id) ?? emptyAnswer;
    return updateRecord('answers', answer.id, { ...answer, ...changes });
  }

  /** Stores a photo, by default the teammate's on the first checklist. */
  function addPhoto({
    id = randomUUID(),
    checklistId = 'checklist-1',
    questionId,
    takenBy = TEAMMATE.id,
    capturedAt = new Date().toISOString(),
  }) {
    const remotePath = `/photos/${id}`;
    const bytes = filesByPath.get(remotePath) ?? buildJpegBytes();
    filesByPath.set(remotePath, bytes).set(`${remotePath}/thumbnail`, buildJpegBytes(100));
    return updateRecord('photos', id, {
      id,
      checklistId,
      questionId,
      remotePath,
      sizeBytes: bytes.length,
      sha256: hash('sha256', bytes),
      takenBy,
      capturedAt,
      deleted: false,
    });
  }

  /** Records a submit, by default the teammate's on the first checklist. */
  function recordSubmit({
    checklistId = 'checklist-1',
    submittedBy = TEAMMATE.id,
    submittedAtLocal = new Date().toISOString(),
  } = {}) {
    return updateRecord('checklists', checklistId, {
      status: 'submitted_recorded',
      submittedBy,
      submittedAtLocal,
      recordedAtServer: new Date().toISOString(),
    });
  }

  function addReferenceImage(id) {
    const bytes = buildJpegBytes();
    const image = buildReferenceImage(id, bytes);
    filesByPath.set(image.remotePath, bytes);
    addRecords({ referenceImages: [image] });
  }

  function getSyncPage(userId, cursor, pageSize) {
    const projectIds = [...new Set(groupByTable(log).projects.map(({ id }) => id))].filter((id) =>
      getRecord('projects', id).memberIds.includes(userId),
    );
    const entries = projectIds.length > 0 ? log : [];
    const endIndex = Math.min(Number(cursor) + pageSize, entries.length);
    const remainingRecords = Object.entries(groupByTable(entries.slice(endIndex)));
    return {
      ...groupByTable(entries.slice(Number(cursor), endIndex)),
      cursor: String(endIndex),
      hasMore: endIndex < entries.length,
      remainingRowCounts: Object.fromEntries(
        remainingRecords.map(([table, records]) => [table, records.length]),
      ),
      projectIds,
      users: [USER, TEAMMATE],
    };
  }

  return {
    filesByPath,
    addRecords,
    getRecord,
    updateRecord,
    addAnswer,
    addPhoto,
    recordSubmit,
    addReferenceImage,
    getSyncPage,
  };
}

function groupByTable(entries) {
  return Object.fromEntries(
    TABLES.map((table) => [
      table,
      entries.filter((entry) => entry.table === table).map((entry) => entry.record),
    ]),
  );
}
