import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {MapPin} from '@/shared/ui/map/MapPin';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';

import {useDefaultCenterForm} from '../model/useDefaultCenterForm';
import {SaveFooter} from './SaveFooter';

/** Equal on all sides, so that the reported centre is under the pin. */
const MAP_PADDING = {top: 8, right: 8, bottom: 8, left: 8};

export function DefaultCenterScreen(): ReactElement {
  const {t} = useTranslation(['organizationSettings', 'common']);
  const form = useDefaultCenterForm();
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const {center, locationProblem} = form;

  return (
    <Screen
      title={t('center.title')}
      layout="map"
      footer={
        <>
          {locationProblem && (
            <Notice
              tone="warning"
              message={t(`center.${locationProblem}`)}
              action={
                locationProblem === 'denied'
                  ? {
                      label: t('common:actions.openSettings'),
                      onPress: form.openSettings,
                    }
                  : undefined
              }
            />
          )}
          <View className="px-1 pb-1">
            <Text variant="strong">
              {isMapAvailable ? t('center.hint') : t('center.noMapHint')}
            </Text>
            <Text variant="caption">
              {t('center.coordinates', {
                latitude: center.lat.toFixed(4),
                longitude: center.lng.toFixed(4),
              })}
            </Text>
          </View>
          <SaveFooter form={form} />
        </>
      }>
      <MapPanel
        label={t('center.map')}
        camera={form.camera}
        markers={[]}
        padding={MAP_PADDING}
        onCenterChange={form.setCenter}
        onAvailabilityChange={setIsMapAvailable}
      />
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <MapPin isCurrent icon={Warehouse} label={t('center.title')} />
      </View>
      <IconButton
        variant="floating"
        className="absolute right-4 top-4"
        icon={LocateFixed}
        label={t('center.locate')}
        isDisabled={form.isLocating}
        onPress={form.moveToDevice}
      />
    </Screen>
  );
}
