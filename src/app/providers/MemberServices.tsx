import type {ReactElement, ReactNode} from 'react';

/** Runs what works in the background for the signed-in member. */
export function MemberServices({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <>{children}</>;
}
