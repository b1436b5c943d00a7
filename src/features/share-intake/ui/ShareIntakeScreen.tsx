import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function ShareIntakeScreen(): ReactElement {
  return <Screen title="ShareIntakeScreen">{null}</Screen>;
}
