import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {useVerifyBuilding} from '@/entities/building/api/buildingQueries';
import type {Building} from '@/entities/building/model/types';
import {RejectionNotice} from '@/entities/contribution/ui/RejectionNotice';
import {ReportProblemSheet} from '@/entities/contribution/ui/ReportProblemSheet';
import {useHasRole} from '@/entities/session/model/useSession';
import {getErrorMessage} from '@/shared/api/ApiError';
import {formatDate} from '@/shared/lib/format';
import {Section} from '@/shared/ui/Section';
import {useToast} from '@/shared/ui/Toast';

/** Lets whoever can read the directions confirm, report or correct them. */
export function FeedbackSection({
  building,
}: {
  building: Building;
}): ReactElement {
  const {t} = useTranslation('addressDetail');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const isContributor = useHasRole('contributor');
  const verify = useVerifyBuilding();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const {id, formattedAddress, lat, lng, availability, unlockExpiresAt} =
    building;

  function confirmDirections(): void {
    verify.mutate(id, {
      onSuccess: () => showToast({message: t('verifiedThanks')}),
      onError: error => showToast({message: getErrorMessage(error)}),
    });
  }

  function suggestEdit(): void {
    navigation.navigate('ContributionEditor', {
      address: {
        buildingId: id,
        directionsBuildingId: id,
        formattedAddress,
        lat,
        lng,
        availability,
        unitNumber: null,
      },
    });
  }

  return (
    <Section
      title={t('keepCurrent')}
      footer={
        unlockExpiresAt && !isContributor
          ? t('unlockedUntil', {date: formatDate(unlockExpiresAt)})
          : undefined
      }>
      {!isContributor && (
        <RejectionNotice
          kind="report"
          address={{buildingId: id, formattedAddress}}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          icon={ThumbsUp}
          label={t('stillCorrect')}
          isLoading={verify.isPending}
          onPress={confirmDirections}
        />
        {isContributor ? (
          <Button
            variant="secondary"
            className="grow"
            icon={PencilLine}
            label={t('suggestEdit')}
            onPress={suggestEdit}
          />
        ) : (
          <Button
            variant="secondary"
            className="grow"
            icon={TriangleAlert}
            label={t('somethingWrong')}
            onPress={() => setIsReportOpen(true)}
          />
        )}
      </View>
      <ReportProblemSheet
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        building={building}
      />
    </Section>
  );
}
