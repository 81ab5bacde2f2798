import type { ChecklistKind } from '@/lib/checklists/checklistSummaries';

interface Segment {
  value: ChecklistKind;
  label: string;
  /** The singular, for use inside a sentence. */
  noun: string;
  otherKind: ChecklistKind;
}

export const SEGMENTS: Record<ChecklistKind, Segment> = {
  checklist: {
    value: 'checklist',
    label: 'Checklists',
    noun: 'checklist',
    otherKind: 'functional_test',
  },
  functional_test: {
    value: 'functional_test',
    label: 'Functional Tests',
    noun: 'functional test',
    otherKind: 'checklist',
  },
};
