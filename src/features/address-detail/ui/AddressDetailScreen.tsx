import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function AddressDetailScreen(): ReactElement {
  return <Screen title="AddressDetailScreen">{null}</Screen>;
}
