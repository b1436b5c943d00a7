import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function NoAccessScreen(): ReactElement {
  return <Screen title="NoAccessScreen">{null}</Screen>;
}
