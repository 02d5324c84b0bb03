import { Children } from 'react';
import { View } from 'react-native';
import { CardRow } from './CardRow';

/** A card of a few rows with dividers between them; long lists use CardRow in a ListBody. */
export function RowGroup({ children, ...props }) {
  const rows = Children.toArray(children);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <CardRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </CardRow>
      ))}
    </View>
  );
}
