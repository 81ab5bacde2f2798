import { useState } from 'react';

type ExpandedByType = ReadonlyMap<string, boolean>;

interface GroupExpansion {
  expandedByType: ExpandedByType;
  setExpanded: (equipmentType: string, isExpanded: boolean) => void;
}

const NO_CHOICES: ExpandedByType = new Map();

/** Keeps the user's choices for each query apart, so a collapsed group hides no new match. */
export function useGroupExpansion(query: string): GroupExpansion {
  const [choicesByQuery, setChoicesByQuery] = useState(new Map<string, ExpandedByType>());
  const expandedByType = choicesByQuery.get(query) ?? NO_CHOICES;

  function setExpanded(equipmentType: string, isExpanded: boolean): void {
    const choices = new Map(expandedByType).set(equipmentType, isExpanded);
    setChoicesByQuery(new Map(choicesByQuery).set(query, choices));
  }

  return { expandedByType, setExpanded };
}
