import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {DoorPicker} from '@/entities/building/ui/DoorPicker';
import {AddToListSheet} from '@/entities/stop-list/ui/AddToListSheet';
import {useStopCompletion} from '@/entities/stop-list/ui/useStopCompletion';
import {getCoordinates} from '@/shared/lib/coordinates';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {Illustration} from '@/shared/ui/Illustration';
import {MapWithSheet} from '@/shared/ui/map/MapWithSheet';

import {Screen} from '@/shared/ui/Screen';
import {Sheet} from '@/shared/ui/Sheet';

import {useAddressDetail} from '../model/useAddressDetail';
import {AddressActions} from './AddressActions';
import {AddressContent} from './AddressContent';
import {AddressMap} from './AddressMap';
import {DriveChooser} from './DriveChooser';

const SHEET_FRACTION = 0.6;
const MIN_SHEET_HEIGHT = 256;

export function AddressDetailScreen({
  route,
}: RootScreenProps<'AddressDetail'>): ReactElement {
  const {t} = useTranslation(['addressDetail', 'building', 'stopLists']);
  const detail = useAddressDetail();
  const completion = useStopCompletion(route.params.stop);
  const [isAddToListOpen, setIsAddToListOpen] = useState(false);
  const {address, directions, doors, doorId, doorPrompt} = detail;
  const pin = getCoordinates(address);
  const openAddToList = (): void => setIsAddToListOpen(true);
  const content = <AddressContent detail={detail} stop={completion?.stop} />;

  return (
    <Screen
      layout={pin ? 'map' : 'scroll'}
      title={
        completion
          ? t('stopTitle', {
              position: completion.position,
              stopCount: completion.stopCount,
            })
          : t('title')
      }
      subtitle={completion?.listName}
      actions={
        completion && (
          <>
            <IconButton
              variant="header"
              icon={ListPlus}
              label={t('addToList')}
              onPress={openAddToList}
            />
            {completion.stop.status === 'pending' ? (
              <IconButton
                variant="header"
                icon={SkipForward}
                label={t('stopLists:stop.skip')}
                onPress={completion.skip}
              />
            ) : (
              <IconButton
                variant="header"
                icon={Undo2}
                label={t('stopLists:stop.reopen')}
                onPress={completion.reopen}
              />
            )}
          </>
        )
      }
      footer={
        <AddressActions
          detail={detail}
          completion={completion}
          onAddToList={openAddToList}
        />
      }>
      {pin ? (
        <MapWithSheet
          sheetFraction={SHEET_FRACTION}
          minSheetHeight={MIN_SHEET_HEIGHT}
          renderMap={padding => (
            <AddressMap
              {...pin}
              label={address.formattedAddress}
              directions={directions}
              doorId={doorId}
              padding={padding}
            />
          )}>
          <BottomSheetScrollView
            contentContainerStyle={{paddingHorizontal: 16, paddingBottom: 16}}>
            {content}
          </BottomSheetScrollView>
        </MapWithSheet>
      ) : (
        <>
          {content}
          <View className="grow items-center justify-center gap-2 rounded-lg bg-inset px-6 py-5">
            <Illustration icon={MapPinOff} />
            <Text variant="caption" className="text-center">
              {t('noData.noPin')}
            </Text>
          </View>
        </>
      )}
      <DriveChooser drive={detail.drive} />
      <Sheet
        isOpen={doorPrompt.isOpen}
        onClose={doorPrompt.close}
        title={t('building:whichDoor')}>
        <DoorPicker
          doors={doors}
          doorId={doorId}
          onSelect={doorPrompt.choose}
        />
      </Sheet>
      <AddToListSheet
        isOpen={isAddToListOpen}
        onClose={() => setIsAddToListOpen(false)}
        addresses={[
          {
            text: address.formattedAddress,
            result: address,
          },
        ]}
      />
      {completion?.sheets}
    </Screen>
  );
}
