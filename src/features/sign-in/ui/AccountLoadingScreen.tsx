import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function AccountLoadingScreen(): ReactElement {
  return <Screen title="AccountLoadingScreen">{null}</Screen>;
}
