import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function AddStopsScreen(): ReactElement {
  return <Screen title="AddStopsScreen">{null}</Screen>;
}
