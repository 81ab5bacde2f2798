import { useState } from 'react';

import type { ListCriteria } from '@/lib/projects/filterChecklists';

type ExpandedByType = ReadonlyMap<string, boolean>;

interface GroupExpansion {
  expandedByType: ExpandedByType;
  setExpanded: (equipmentType: string, isExpanded: boolean) => void;
}

const NO_OVERRIDES: ExpandedByType = new Map();

/** Each search and filter has its own overrides, so a collapsed group hides no new match. */
export function useGroupExpansion(criteria: ListCriteria): GroupExpansion {
  const criteriaKey = JSON.stringify(criteria);
  const [overridesByCriteria, setOverridesByCriteria] = useState(new Map<string, ExpandedByType>());
  const expandedByType = overridesByCriteria.get(criteriaKey) ?? NO_OVERRIDES;

  function setExpanded(equipmentType: string, isExpanded: boolean): void {
    const overrides = new Map(expandedByType).set(equipmentType, isExpanded);
    setOverridesByCriteria(new Map(overridesByCriteria).set(criteriaKey, overrides));
  }

  return { expandedByType, setExpanded };
}
