import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function DefaultCenterScreen(): ReactElement {
  return <Screen title="DefaultCenterScreen">{null}</Screen>;
}
