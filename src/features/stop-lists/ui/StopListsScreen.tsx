import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function StopListsScreen(): ReactElement {
  return <Screen title="StopListsScreen">{null}</Screen>;
}
