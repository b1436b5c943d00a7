import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function InviteMembersScreen(): ReactElement {
  return <Screen title="InviteMembersScreen">{null}</Screen>;
}
