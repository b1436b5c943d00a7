import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function OrganizationSettingsScreen(): ReactElement {
  return <Screen title="OrganizationSettingsScreen">{null}</Screen>;
}
