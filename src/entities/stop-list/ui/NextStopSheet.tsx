import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import type {StopReference} from '@/shared/navigation/routes';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {SheetFooter} from '@/shared/ui/SheetBody';

import {findStopAfter} from '../model/stopSelectors';
import {selectStop, useStop} from '../model/useStop';
import {useStopListActions} from '../model/useStopListActions';
import {useStopLists} from '../model/useStopListStore';
import {useStopNavigation} from '../model/useStopNavigation';
import {StopSummary} from './StopSummary';

interface NextStopSheetProps {
  /** The stop that was just delivered or skipped. */
  reference: StopReference;
  isOpen: boolean;
  onClose: () => void;
}

export function NextStopSheet({
  reference,
  isOpen,
  onClose,
}: NextStopSheetProps): ReactElement {
  const {listId, stopId} = reference;
  const {t} = useTranslation(['stopLists', 'common']);
  const {deliverStops, reopenStops} = useStopListActions();
  const {openStop, openList} = useStopNavigation();
  const current = useStop(reference);
  const next = useStopLists(lists => {
    const list = lists.get(listId);
    return selectStop(list, findStopAfter(list?.stops ?? [], stopId)?.id);
  });
  const [alsoDeliveredIds, setAlsoDeliveredIds] = useState<string[]>([]);
  const isSkipped = current?.stop.status === 'skipped';
  const adjacentStopIds = isSkipped ? [] : (current?.adjacentStopIds ?? []);

  function close(): void {
    setAlsoDeliveredIds([]);
    onClose();
  }

  const closeAnd = (action: () => void) => (): void => {
    close();
    action();
  };

  function deliverAdjacentStops(): void {
    if (deliverStops(listId, adjacentStopIds)) {
      setAlsoDeliveredIds(adjacentStopIds);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={
        isSkipped
          ? t('status.skipped')
          : t('next.deliveredTitle', {count: alsoDeliveredIds.length + 1})
      }>
      {adjacentStopIds.length > 0 && (
        <Button
          variant="soft"
          icon={CheckCheck}
          label={t('stop.deliverRest', {count: adjacentStopIds.length})}
          onPress={deliverAdjacentStops}
        />
      )}
      {next ? (
        <Card>
          <StopSummary {...next} />
        </Card>
      ) : (
        <Notice
          tone="success"
          icon={Flag}
          title={t('list.finishedTitle')}
          message={t('list.finishedMessage')}
        />
      )}
      <SheetFooter>
        {next && (
          <Button
            label={t('next.open')}
            onPress={closeAnd(() => openStop(listId, next.stop))}
          />
        )}
        <Button
          variant={next ? 'secondary' : 'primary'}
          label={t('next.backToList')}
          onPress={closeAnd(() => openList(listId))}
        />
        <Button
          variant="plain"
          label={t('common:actions.undo')}
          onPress={closeAnd(() =>
            reopenStops(listId, [stopId, ...alsoDeliveredIds]),
          )}
        />
      </SheetFooter>
    </Sheet>
  );
}
