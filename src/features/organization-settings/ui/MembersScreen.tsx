import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function MembersScreen(): ReactElement {
  return <Screen title="MembersScreen">{null}</Screen>;
}
