import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function ReviewScreen(): ReactElement {
  return <Screen title="ReviewScreen">{null}</Screen>;
}
