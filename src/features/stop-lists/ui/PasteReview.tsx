import {FlashList} from '@shopify/flash-list';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {useResolvedAddresses} from '@/entities/building/api/buildingQueries';
import type {StopInput} from '@/entities/stop-list/model/types';
import {useBackHandler} from '@/shared/lib/useBackHandler';
import type {HeaderProps} from '@/shared/ui/Header';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {PastedLineRow} from './PastedLineRow';

interface PasteReviewProps {
  header: HeaderProps;
  lines: string[];
  onEdit: () => void;
  onAdd: (inputs: StopInput[]) => void;
}

/** The lines can be added at any time: the server matches what is unchecked. */
export function PasteReview({
  header,
  lines,
  onEdit,
  onAdd,
}: PasteReviewProps): ReactElement {
  const {t} = useTranslation(['stopLists', 'common']);
  const {data: resolved, isPending, refetch} = useResolvedAddresses(lines);
  const inputs = resolved ?? lines.map(text => ({text}));
  useBackHandler(true, onEdit);

  const summary = resolved ? (
    <Notice
      icon={DoorOpen}
      title={t('add.summary', {
        count: lines.length,
        availableCount: resolved.filter(
          ({result}) => result.directionsBuildingId,
        ).length,
      })}
      message={t('add.unmatched', {
        count: resolved.filter(({result}) => !result.buildingId).length,
      })}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('add.uncheckedTitle')}
      message={t('add.uncheckedMessage')}
      action={{label: t('common:actions.retry'), onPress: refetch}}
    />
  );

  return (
    <Screen
      {...header}
      onBack={onEdit}
      layout="list"
      footer={
        <>
          <Button variant="plain" label={t('add.editLines')} onPress={onEdit} />
          <Button
            label={t('add.confirm', {count: lines.length})}
            onPress={() => onAdd(inputs)}
          />
        </>
      }>
      {isPending ? (
        <SkeletonRows rowCount={6} />
      ) : (
        <FlashList
          data={lines}
          extraData={resolved}
          ListHeaderComponent={
            <View className="border-b border-border p-4">{summary}</View>
          }
          renderItem={({item, index}) => (
            <PastedLineRow
              position={index + 1}
              text={item}
              resolved={resolved?.[index]}
            />
          )}
        />
      )}
    </Screen>
  );
}
