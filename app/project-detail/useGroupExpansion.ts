import { useState } from 'react';

import type { ListCriteria } from '@/lib/projects/filterChecklists';

type ExpandedByType = ReadonlyMap<string, boolean>;

interface GroupExpansion {
  expandedByType: ExpandedByType;
  setExpanded: (equipmentType: string, isExpanded: boolean) => void;
}

const NO_CHOICES: ExpandedByType = new Map();

/** Each search and filter has its own choices, so a collapsed group hides no new match. */
export function useGroupExpansion(criteria: ListCriteria): GroupExpansion {
  const criteriaKey = JSON.stringify(criteria);
  const [choicesByCriteria, setChoicesByCriteria] = useState(new Map<string, ExpandedByType>());
  const expandedByType = choicesByCriteria.get(criteriaKey) ?? NO_CHOICES;

  function setExpanded(equipmentType: string, isExpanded: boolean): void {
    const choices = new Map(expandedByType).set(equipmentType, isExpanded);
    setChoicesByCriteria(new Map(choicesByCriteria).set(criteriaKey, choices));
  }

  return { expandedByType, setExpanded };
}
