import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {useMember} from '@/entities/session/model/useSession';
import {limits} from '@/shared/api/generated/limits';
import type {Schemas} from '@/shared/api/types';

import {useSaveOrganization, type SaveState} from './useSaveOrganization';

const QUOTA_RANGE = limits.OrganizationChanges.monthlyQuota;

interface PolicyValues {
  unlockPolicy: Schemas['UnlockPolicy'];
  monthlyQuota: string;
  timeZone: string;
}

interface UnlockPolicyForm {
  control: Control<PolicyValues>;
  unlockPolicy: Schemas['UnlockPolicy'];
  setUnlockPolicy: (policy: Schemas['UnlockPolicy']) => void;
  timeZone: string;
  setTimeZone: (name: string) => void;
  isDirty: boolean;
  save: () => void;
  saveState: SaveState;
}

function isValidQuota(text: string): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) <= QUOTA_RANGE.maximum;
}

export function useUnlockPolicyForm(): UnlockPolicyForm {
  const {t} = useTranslation('organizationSettings');
  const {organization} = useMember();
  const [saveOrganization, saveState] = useSaveOrganization();
  const {control, formState, handleSubmit, setValue} = useForm<PolicyValues>({
    defaultValues: {
      unlockPolicy: organization.unlockPolicy,
      monthlyQuota: organization.monthlyQuota?.toString() ?? '',
      timeZone: organization.timeZone,
    },
    resolver: yupResolver(
      object({
        unlockPolicy: string<Schemas['UnlockPolicy']>().required(),
        timeZone: string().required(),
        monthlyQuota: string()
          .defined()
          .when('unlockPolicy', {
            is: 'quota',
            then: schema =>
              schema.test(
                'range',
                t('policy.invalidQuota', QUOTA_RANGE),
                isValidQuota,
              ),
          }),
      }),
    ),
  });
  const [unlockPolicy, timeZone] = useWatch({
    control,
    name: ['unlockPolicy', 'timeZone'],
  });

  return {
    control,
    unlockPolicy,
    setUnlockPolicy: policy =>
      setValue('unlockPolicy', policy, {shouldDirty: true}),
    timeZone,
    setTimeZone: name => setValue('timeZone', name, {shouldDirty: true}),
    isDirty: formState.isDirty,
    save: handleSubmit(({monthlyQuota, ...values}) =>
      saveOrganization({
        ...values,
        monthlyQuota:
          values.unlockPolicy === 'quota' ? Number(monthlyQuota) : undefined,
      }),
    ),
    saveState,
  };
}
