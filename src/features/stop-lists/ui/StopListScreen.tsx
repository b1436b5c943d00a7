import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function StopListScreen(): ReactElement {
  return <Screen title="StopListScreen">{null}</Screen>;
}
