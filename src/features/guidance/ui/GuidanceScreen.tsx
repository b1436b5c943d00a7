import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function GuidanceScreen(): ReactElement {
  return <Screen title="GuidanceScreen">{null}</Screen>;
}
