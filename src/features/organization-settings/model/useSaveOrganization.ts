import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateOrganization} from '@/entities/session/api/useAccountQuery';
import type {Schemas} from '@/shared/api/types';
import {useToast} from '@/shared/ui/Toast';

export interface SaveState {
  isSaving: boolean;
  isSaved: boolean;
  error: Error | null;
}

/** Saves changes to the organization, then leaves the screen. */
export function useSaveOrganization(): [
  (changes: Schemas['OrganizationChanges']) => void,
  SaveState,
] {
  const {t} = useTranslation('organizationSettings');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {mutate, isPending, isSuccess, error} = useUpdateOrganization();

  // Runs after the render that turns off the screen's unsaved-changes guard.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
      showToast({message: t('saved')});
    }
  }, [isSuccess, navigation, showToast, t]);

  return [mutate, {isSaving: isPending, isSaved: isSuccess, error}];
}
