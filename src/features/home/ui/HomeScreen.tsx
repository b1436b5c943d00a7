import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_QUERY_LENGTH} from '@/entities/building/api/useAddressSearch';
import {useMember} from '@/entities/session/model/useSession';
import {OrganizationLogo} from '@/entities/session/ui/OrganizationLogo';
import {SyncStatusBar} from '@/shared/mutation-queue/ui/SyncStatusBar';
import {MapWithSheet} from '@/shared/ui/map/MapWithSheet';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';

import {useHome} from '../model/useHome';
import {HomeMap} from './HomeMap';
import {HomeSheet} from './HomeSheet';

const SHEET_FRACTION = 0.43;
const MIN_SHEET_HEIGHT = 216;
const INITIAL_SEARCH_AREA_HEIGHT = 80;

export function HomeScreen(): ReactElement {
  const {t} = useTranslation('home');
  const {organization} = useMember();
  const {text, setText, search, keyboardHeight, openAddress} = useHome();
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const [searchAreaHeight, setSearchAreaHeight] = useState(
    INITIAL_SEARCH_AREA_HEIGHT,
  );

  return (
    <Screen
      layout="map"
      title={organization.name}
      logo={<OrganizationLogo organization={organization} />}>
      <SyncStatusBar />
      <View className="flex-1">
        <View
          className="absolute inset-x-0 top-0 z-10 px-4 py-3"
          onLayout={event =>
            setSearchAreaHeight(event.nativeEvent.layout.height)
          }>
          <SearchField
            isFloating
            label={t('searchLabel')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </View>
        <MapWithSheet
          sheetFraction={SHEET_FRACTION}
          minSheetHeight={MIN_SHEET_HEIGHT}
          topInset={searchAreaHeight}
          isExpanded={
            keyboardHeight > 0 ||
            search.status === 'error' ||
            (!isMapAvailable && search.status !== 'idle')
          }
          renderMap={padding => (
            <HomeMap
              results={search.results}
              padding={padding}
              onAvailabilityChange={setIsMapAvailable}
            />
          )}>
          <HomeSheet
            hasText={text.trim() !== ''}
            search={search}
            keyboardHeight={keyboardHeight}
            onOpenAddress={openAddress}
          />
        </MapWithSheet>
      </View>
    </Screen>
  );
}
