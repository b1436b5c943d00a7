import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {useTimeZones} from '@/entities/organization/api/useTimeZones';
import {ErrorState} from '@/shared/ui/ErrorState';
import {ChoiceRow} from '@/shared/ui/ListRow';
import {SearchField} from '@/shared/ui/SearchField';
import {RowGroup} from '@/shared/ui/Section';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {
  findTimeZones,
  formatUtcOffset,
  getTimeZoneCity,
} from '../model/timeZones';

interface TimeZonePickerProps {
  value: string;
  onChange: (name: string) => void;
}

export function TimeZonePicker({
  value,
  onChange,
}: TimeZonePickerProps): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const [searchText, setSearchText] = useState('');
  const {data: timeZones, error, refetch} = useTimeZones();

  if (!timeZones) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows />
    );
  }
  const matches = findTimeZones(timeZones, searchText, value);

  return (
    <View className="min-h-72 gap-3">
      <SearchField
        label={t('timeZone.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.length === 0 ? (
        <Text className="py-6 text-center text-muted">
          {t('timeZone.noMatch')}
        </Text>
      ) : (
        <View role="radiogroup" aria-label={t('timeZone.title')}>
          <RowGroup>
            {matches.map(zone => (
              <ChoiceRow
                key={zone.name}
                title={getTimeZoneCity(zone.name)}
                subtitle={t('timeZone.details', {
                  country: zone.countryName,
                  offset: formatUtcOffset(zone.utcOffsetMinutes),
                })}
                isSelected={zone.name === value}
                onPress={() => onChange(zone.name)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </View>
  );
}
