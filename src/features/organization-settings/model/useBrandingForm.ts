import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {useUploadLogo} from '@/entities/organization/api/useUploadLogo';
import {useMember} from '@/entities/session/model/useSession';
import {limits} from '@/shared/api/generated/limits';
import type {Schemas} from '@/shared/api/types';

import {parseHexColor} from './parseHexColor';
import {useSaveOrganization, type SaveState} from './useSaveOrganization';

const MAX_NAME_LENGTH = limits.OrganizationChanges.name.maxLength;

export type Branding = Pick<
  Schemas['Organization'],
  'name' | 'primaryColor' | 'logoPhotoId'
>;

interface BrandingForm {
  control: Control<Branding>;
  /** Keeps the last valid colour while the hex field is incomplete. */
  preview: Branding;
  setColor: (color: string) => void;
  pickLogo: () => void;
  removeLogo: () => void;
  isUploadingLogo: boolean;
  logoError: Error | null;
  isDirty: boolean;
  save: () => void;
  saveState: SaveState;
}

export function useBrandingForm(): BrandingForm {
  const {t} = useTranslation('organizationSettings');
  const {organization} = useMember();
  const [saveOrganization, saveState] = useSaveOrganization();
  const upload = useUploadLogo();
  const {control, formState, handleSubmit, setValue} = useForm<Branding>({
    defaultValues: {
      name: organization.name,
      primaryColor: organization.primaryColor.toUpperCase(),
      logoPhotoId: organization.logoPhotoId,
    },
    resolver: yupResolver(
      object({
        name: string()
          .trim()
          .required(t('branding.nameRequired'))
          .max(
            MAX_NAME_LENGTH,
            t('branding.nameTooLong', {max: MAX_NAME_LENGTH}),
          ),
        primaryColor: string()
          .transform(text => parseHexColor(text) ?? '')
          .required(t('branding.invalidColor')),
        logoPhotoId: string().nullable().defined(),
      }),
    ),
  });
  const [name, colorText, logoPhotoId] = useWatch({
    control,
    name: ['name', 'primaryColor', 'logoPhotoId'],
  });

  const [lastValidColor, setLastValidColor] = useState(
    organization.primaryColor,
  );
  const primaryColor = parseHexColor(colorText) ?? lastValidColor;
  if (primaryColor !== lastValidColor) {
    setLastValidColor(primaryColor);
  }

  function setLogo(photoId: string | null): void {
    setValue('logoPhotoId', photoId, {shouldDirty: true});
  }

  return {
    control,
    preview: {name, primaryColor, logoPhotoId},
    setColor: color =>
      setValue('primaryColor', color.toUpperCase(), {
        shouldDirty: true,
        shouldValidate: formState.isSubmitted,
      }),
    pickLogo: () =>
      upload.mutate(undefined, {
        onSuccess: photoId => photoId && setLogo(photoId),
      }),
    removeLogo: () => setLogo(null),
    isUploadingLogo: upload.isPending,
    logoError: upload.error,
    isDirty: formState.isDirty,
    save: handleSubmit(values => saveOrganization(values)),
    saveState,
  };
}
