import { attempt } from 'es-toolkit';

import {
  type ChecklistSummary,
  selectChecklistSummaries,
} from '@/lib/checklists/checklistSummaries';
import type { Queryable } from '@/lib/database/Database';

import { foldCase } from './searchText';

const URL_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;

/** Returns the checklists of the project's equipment whose tag or id `scannedText` holds. */
export async function findScannedChecklists(
  database: Queryable,
  scannedText: string,
  projectId: string,
): Promise<ChecklistSummary[]> {
  const equipment = await database.query<{ id: string; tag: string }>(
    'SELECT id, tag FROM equipment WHERE projectId = ?',
    [projectId],
  );
  for (const identifier of getIdentifiers(scannedText.trim())) {
    const foldedIdentifier = foldCase(identifier);
    const matches = equipment.filter(
      ({ id, tag }) => id === identifier || foldCase(tag) === foldedIdentifier,
    );
    if (matches.length > 0) {
      return selectChecklistSummaries(
        database,
        `equipmentId IN (SELECT value FROM json_each(?))
         ORDER BY templates.kind, templates.title, checklists.id`,
        [JSON.stringify(matches.map(({ id }) => id))],
      );
    }
  }
  return [];
}

/** For a URL, returns its last path segment and its last query or fragment value. */
function getIdentifiers(text: string): string[] {
  if (!URL_SCHEME.test(text)) return [text];
  const lastPathSegment = text.replace(/[?#].*/, '').match(/([^/]*)\/*$/)?.[1] ?? '';
  const lastValue = text.match(/[^/?#=]*$/)?.[0] ?? '';
  return [lastPathSegment, lastValue].map((part) => {
    const [, decodedPart] = attempt(() => decodeURIComponent(part));
    return decodedPart ?? part;
  });
}
