import { Children, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RowGroupItem } from './RowGroupItem';

/** Draws one border around its children and a divider between them. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
