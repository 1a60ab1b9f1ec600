import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme/context';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}

/** Rows with a divider between each two. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
