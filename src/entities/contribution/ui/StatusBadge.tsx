import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/ui/Badge';

import type {DisplayStatus} from '../model/types';
import {statusAppearances} from './appearance';

export function StatusBadge({status}: {status: DisplayStatus}): ReactElement {
  const {t} = useTranslation('contribution');
  return (
    <Badge {...statusAppearances[status]} label={t(`statuses.${status}`)} />
  );
}
