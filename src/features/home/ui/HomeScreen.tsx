import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function HomeScreen(): ReactElement {
  return <Screen title="HomeScreen">{null}</Screen>;
}
