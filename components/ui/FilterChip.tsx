import type { ReactElement } from 'react';

import { Chip, type ChipProps } from './Chip';

interface FilterChipProps extends Omit<ChipProps, 'tone'> {
  isSelected: boolean;
}

export function FilterChip({ isSelected, ...chipProps }: FilterChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'inverse' : 'surface'}
      {...chipProps}
    />
  );
}
