import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function MyContributionsScreen(): ReactElement {
  return <Screen title="MyContributionsScreen">{null}</Screen>;
}
