import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateOrganization} from '@/entities/session/api/useAccountQuery';
import {useMember} from '@/entities/session/model/useSession';
import type {Schemas} from '@/shared/api/types';
import {useToast} from '@/shared/ui/Toast';

type Changes = Schemas['OrganizationChanges'];

export interface SaveState {
  isSaving: boolean;
  isSaved: boolean;
  error: Error | null;
}

/**
 * Saves a form's values, then leaves the screen. Values that the form left as
 * they were are not sent, since another admin may have changed them meanwhile.
 */
export function useSaveOrganization(): [(values: Changes) => void, SaveState] {
  const {t} = useTranslation('organizationSettings');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const [initialValues] = useState(useMember().organization);
  const {mutate, isPending, isSuccess, error} = useUpdateOrganization();

  // Runs after the render that turns off the screen's unsaved-changes guard.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
      showToast({message: t('saved')});
    }
  }, [isSuccess, navigation, showToast, t]);

  function saveValues(values: Changes): void {
    const changes = Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof Changes],
    );
    mutate(Object.fromEntries(changes));
  }

  return [saveValues, {isSaving: isPending, isSaved: isSuccess, error}];
}
