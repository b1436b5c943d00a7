import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';
import {splitAddress} from '@/entities/building/model/splitAddress';

/** Says whose directions a stop uses, when they are not its own. */
export function NeighbourCaption({
  address,
}: {
  address: string | null;
}): ReactElement | null {
  const {t} = useTranslation('building');
  return address ? (
    <Text variant="caption" className="text-warning">
      {t('neighbourDirections', {address: splitAddress(address).title})}
    </Text>
  ) : null;
}
