import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function SignInScreen(): ReactElement {
  return <Screen title="SignInScreen">{null}</Screen>;
}
