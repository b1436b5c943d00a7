import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

/** Centres an empty or error state, and scrolls it when it does not fit. */
export function ScrollableState({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1}}>
      {children}
    </ScrollView>
  );
}
