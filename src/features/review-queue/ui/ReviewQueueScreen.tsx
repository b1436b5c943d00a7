import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function ReviewQueueScreen(): ReactElement {
  return <Screen title="ReviewQueueScreen">{null}</Screen>;
}
