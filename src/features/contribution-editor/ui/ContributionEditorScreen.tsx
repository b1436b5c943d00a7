import type {ReactElement} from 'react';

import {Screen} from '@/shared/ui/Screen';

export function ContributionEditorScreen(): ReactElement {
  return <Screen title="ContributionEditorScreen">{null}</Screen>;
}
