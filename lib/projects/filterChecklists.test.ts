import { buildChecklistIndex } from './checklistIndex';
import { createListCriteria, filterChecklists, findNextOpenChecklist } from './filterChecklists';

function buildIndex(...rows) {
  return buildChecklistIndex(
    rows
      .map((row) => (typeof row === 'string' ? { equipmentTag: row } : row))
      .map((row) => ({
        id: row.equipmentTag,
        equipmentName: 'Unit',
        equipmentType: 'Units',
        location: '',
        title: 'Checks',
        kind: 'checklist',
        status: 'open',
        lock: null,
        noCount: 0,
        ...row,
      })),
  );
}

function listTags(index, criteria = {}) {
  const { groups } = filterChecklists(index, { ...createListCriteria('checklist'), ...criteria });
  return groups.flatMap((group) => group.checklists.map(({ equipmentTag }) => equipmentTag));
}

const SUBMITTED = { status: 'submitted_pending', lock: 'submitted_pending' };

test('sorts tags in natural order', () => {
  expect(listTags(buildIndex('AHU-10', 'ahu-3', 'AHU-2'))).toEqual(['AHU-2', 'ahu-3', 'AHU-10']);
});

test('sorts checklists with equal tags and titles by id', () => {
  const { entriesByKind } = buildIndex(
    { id: 'b', equipmentTag: 'P-1' },
    { id: 'a', equipmentTag: 'P-1' },
  );

  expect(entriesByKind.checklist.map((entry) => entry.checklist.id)).toEqual(['a', 'b']);
});

test('lists only the selected kind', () => {
  const index = buildIndex('P-1', { equipmentTag: 'P-2', kind: 'functional_test' });

  expect(listTags(index, { kind: 'functional_test' })).toEqual(['P-2']);
});

describe('search', () => {
  const index = buildIndex(
    'AHU_1',
    'AHU-1',
    'VAV-3-12',
    { equipmentTag: 'HX-1', equipmentName: 'ÉCHANGEUR' },
    { equipmentTag: 'P-1', title: 'Alignment' },
  );

  test.each([
    ['ahu_1', ['AHU_1']],
    ['échangeur', ['HX-1']],
    ['e\u0301changeur', ['HX-1']],
    [' align ', ['P-1']],
    ['vav 3 12', ['VAV-3-12']],
    ['unit checks', []],
    ['%', []],
    ['//', []],
  ])('for %j finds %j', (query, expected) => {
    expect(listTags(index, { query })).toEqual(expected);
  });

  test('puts an exact tag first, across equipment types', () => {
    const overlappingIndex = buildIndex(
      { equipmentTag: 'CHWP-1', equipmentType: 'Chilled water pumps' },
      { equipmentTag: 'HP-1', equipmentType: 'Pumps' },
      { equipmentTag: 'P-1', equipmentType: 'Pumps' },
    );

    expect(listTags(overlappingIndex, { query: 'p-1' })).toEqual(['P-1', 'HP-1', 'CHWP-1']);
  });
});

describe('filters', () => {
  const index = buildIndex(
    { equipmentTag: 'P-1', location: 'Roof' },
    { equipmentTag: 'P-2', noCount: 1 },
    { equipmentTag: 'P-3', ...SUBMITTED },
  );

  test.each([
    [{ status: 'open' }, ['P-1', 'P-2']],
    [{ status: 'has_no' }, ['P-2']],
    [{ status: 'submitted' }, ['P-3']],
    [{ location: 'Roof' }, ['P-1']],
  ])('%j keeps %j', (criteria, expected) => {
    expect(listTags(index, criteria)).toEqual(expected);
  });

  test('count the rows that they hide', () => {
    const criteria = { ...createListCriteria('checklist'), status: 'has_no' };

    expect(filterChecklists(index, criteria).hiddenCount).toBe(2);
  });
});

describe('the next open checklist', () => {
  const index = buildIndex(
    'P-1',
    { equipmentTag: 'P-2', ...SUBMITTED },
    { equipmentTag: 'P-3', ...SUBMITTED },
    'P-4',
    { equipmentTag: 'P-5', ...SUBMITTED },
  );
  const criteria = { ...createListCriteria('checklist'), status: 'open' };

  test('follows a checklist that the filter no longer shows', () => {
    expect(findNextOpenChecklist(index, criteria, 'P-2').id).toBe('P-4');
  });

  test('wraps around at the end of the list', () => {
    expect(findNextOpenChecklist(index, criteria, 'P-5').id).toBe('P-1');
  });

  test('is null when the list holds no other open checklist', () => {
    expect(findNextOpenChecklist(index, { ...criteria, query: 'P-2' }, 'P-2')).toBeNull();
  });
});
