import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function OrganizationPickerScreen(): ReactElement {
  return <Screen title="OrganizationPickerScreen">{null}</Screen>;
}
