import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** Puts a divider between each two children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}
