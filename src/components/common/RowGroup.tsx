import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its children. */
export function RowGroup({ children, style }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isPadded={false} style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
