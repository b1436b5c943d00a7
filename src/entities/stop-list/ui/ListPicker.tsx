import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {formatDate} from '@/shared/lib/format';
import {ListRow} from '@/shared/ui/ListRow';
import {RowGroup} from '@/shared/ui/Section';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';
import {useToast} from '@/shared/ui/Toast';

import {useStopListsQuery} from '../api/stopListQueries';
import {createStop} from '../model/createStop';
import {getStopLimitError} from '../model/formatStop';
import {sortNewestFirst} from '../model/stopSelectors';
import type {StopInput} from '../model/types';
import {useStopListActions} from '../model/useStopListActions';
import {useStopLists} from '../model/useStopListStore';
import {ListNameForm} from './ListNameForm';

const INITIAL_ROW_COUNT = 5;

interface ListPickerProps {
  addresses: StopInput[];
  onAdded: (listId: string) => void;
}

/** Adds `addresses` to the list that the user picks or creates. */
export function ListPicker({
  addresses,
  onAdded,
}: ListPickerProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {createList, addStops} = useStopListActions();
  const {isPending} = useStopListsQuery();
  const lists = useStopLists(all => sortNewestFirst(all.values()));
  const [isCreating, setIsCreating] = useState(false);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The sheet stays pressable while it closes.
  const hasAdded = useRef(false);
  const count = addresses.length;

  function addToList(listId: string, name: string): void {
    if (!hasAdded.current && addStops(listId, addresses.map(createStop))) {
      hasAdded.current = true;
      showToast({
        message: t('addToList.added', {count, name}),
        action: {
          label: t('addToList.view'),
          onPress: () => navigation.navigate('StopList', {listId}),
        },
      });
      onAdded(listId);
    }
  }

  function addToNewList(name: string): void {
    setIsCreating(true);
    const listId = !hasAdded.current && createList(name);
    if (listId) {
      addToList(listId, name);
    }
  }

  if (lists.length === 0 && isPending) {
    return <SkeletonRows rowCount={2} />;
  }
  if (isCreating || lists.length === 0) {
    return <ListNameForm onSubmit={addToNewList} />;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Plus}
          tone="brand"
          title={t('lists.new')}
          onPress={() => setIsCreating(true)}
        />
        {lists.slice(0, rowCount).map(({id, name, createdAt, stopCount}) => {
          const limitError = getStopLimitError(stopCount, count);
          const summary = `${formatDate(createdAt)} · ${t('stopCount', {count: stopCount})}`;
          return (
            <ListRow
              key={id}
              icon={ListChecks}
              title={name}
              subtitle={limitError ?? summary}
              trailing={null}
              onPress={limitError ? undefined : () => addToList(id, name)}
            />
          );
        })}
      </RowGroup>
      {lists.length > rowCount && (
        <Button
          variant="plain"
          label={t('addToList.showAll')}
          onPress={() => setRowCount(lists.length)}
        />
      )}
    </>
  );
}
