import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function BrandingScreen(): ReactElement {
  return <Screen title="BrandingScreen">{null}</Screen>;
}
