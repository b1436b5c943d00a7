import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function UnlockPolicyScreen(): ReactElement {
  return <Screen title="UnlockPolicyScreen">{null}</Screen>;
}
