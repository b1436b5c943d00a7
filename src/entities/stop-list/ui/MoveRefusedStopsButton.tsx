import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import type {EditActionProps} from '@/shared/mutation-queue/model/types';
import {
  useMutationQueue,
  useQueueEntries,
} from '@/shared/mutation-queue/model/useMutationQueue';

import {stopListMutationType} from '../model/stopListMutationType';
import {ListPicker} from './ListPicker';

/** Offers another list for stops that a full or deleted list refused. */
export function MoveRefusedStopsButton({
  entryId,
  onClose,
}: EditActionProps): ReactElement | null {
  const {t} = useTranslation('stopLists');
  const queue = useMutationQueue();
  const [isPicking, setIsPicking] = useState(false);
  const entries = useQueueEntries(stopListMutationType);
  const mutation = entries.find(({id}) => id === entryId)?.payload;

  if (mutation?.kind !== 'addStops') {
    return null;
  }
  return isPicking ? (
    <ListPicker
      addresses={mutation.stops.map(stop => ({
        text: stop.text,
        result: stop,
        progress: stop,
      }))}
      onAdded={() => {
        onClose();
        queue.discard(entryId);
      }}
    />
  ) : (
    <Button
      variant="soft"
      label={t('addToList.another')}
      onPress={() => setIsPicking(true)}
    />
  );
}
