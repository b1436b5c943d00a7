import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {splitAddress} from '@/entities/building/model/splitAddress';
import {AvailabilityBadge} from '@/entities/building/ui/AvailabilityBadge';

import type {Candidate} from '../model/candidates';

const STATUS_BADGES = {
  checking: {icon: Ellipsis, tone: 'neutral'},
  unchecked: {icon: CloudOff, tone: 'neutral'},
  ambiguous: {icon: CircleQuestionMark, tone: 'warning'},
  coordinates: {icon: MapPin, tone: 'neutral'},
} as const;

interface CandidateRowProps {
  candidate: Candidate;
  onPress: () => void;
  onEdit: () => void;
}

export function CandidateRow({
  candidate: {text, status, result},
  onPress,
  onEdit,
}: CandidateRowProps): ReactElement {
  const {t} = useTranslation(['shareIntake', 'building']);
  const match = result?.buildingId ? result : undefined;
  const {title, locality} = splitAddress(match?.formattedAddress ?? text);
  const details = [
    match?.unitNumber && t('building:unit', {unitNumber: match.unitNumber}),
    locality,
  ].filter(Boolean);
  const isSpelledDifferently = !text
    .toLowerCase()
    .includes(title.toLowerCase());

  return (
    <View className="flex-row items-center pr-2">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-[72px] flex-1 gap-2 py-3.5 pl-4 pr-2 active:opacity-60">
        <View>
          <Text variant="heading">{title}</Text>
          {details.length > 0 && (
            <Text className="text-muted">{details.join(' · ')}</Text>
          )}
          {isSpelledDifferently && (
            <Text variant="caption">{t('candidates.sharedAs', {text})}</Text>
          )}
          {match?.directionsAddress ? (
            <Text variant="caption" className="text-warning">
              {t('building:neighbourDirections', {
                address: splitAddress(match.directionsAddress).title,
              })}
            </Text>
          ) : null}
        </View>
        {status === 'resolved' ? (
          <AvailabilityBadge availability={result.availability} />
        ) : (
          <Badge {...STATUS_BADGES[status]} label={t(`status.${status}`)} />
        )}
      </Pressable>
      <IconButton
        variant="soft"
        icon={Pencil}
        label={t('candidates.edit', {address: title})}
        className="mr-1"
        onPress={onEdit}
      />
    </View>
  );
}
