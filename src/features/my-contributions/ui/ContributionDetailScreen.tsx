import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function ContributionDetailScreen(): ReactElement {
  return <Screen title="ContributionDetailScreen">{null}</Screen>;
}
