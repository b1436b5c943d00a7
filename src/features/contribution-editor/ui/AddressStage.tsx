import Move from 'lucide-react-native/icons/move';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Section} from '@/shared/ui/Section';

import {addressSchema} from '../model/schemas';
import {useDraftForm} from '../model/useDraftForm';
import type {StageProps} from '../model/useEditor';
import {DraftMap} from './DraftMap';

export function AddressStage({editor}: StageProps): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const {position} = editor.draft;
  const {control, setFocus} = useDraftForm({
    schema: addressSchema,
    initialFields: editor.draft.address,
    onChange: address => editor.applyChange(draft => ({...draft, address})),
    isChecked: editor.checkedStages.includes('address'),
  });
  const fieldProps = {
    control,
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;
  const openPositionPage = (): void =>
    editor.openPage({name: 'buildingPosition'});

  return (
    <>
      <Section title={t('address.position')}>
        {position ? (
          <DraftMap position={position} markers={[]}>
            <Button
              variant="secondary"
              icon={Move}
              label={t('address.movePin')}
              onPress={openPositionPage}
            />
          </DraftMap>
        ) : (
          <Card className="gap-3">
            <Text className="text-muted">{t('address.notGeocoded')}</Text>
            <Button
              variant="soft"
              icon={MapPinPlus}
              label={t('address.placePin')}
              onPress={openPositionPage}
            />
          </Card>
        )}
      </Section>
      <View className="gap-4">
        <FormTextField
          {...fieldProps}
          name="street"
          label={t('address.street')}
          autoCapitalize="words"
          onSubmitEditing={() => setFocus('houseNumber')}
        />
        <View className="flex-row flex-wrap gap-x-3 gap-y-4">
          <FormTextField
            {...fieldProps}
            name="houseNumber"
            label={t('address.houseNumber')}
            className="min-w-32 flex-1"
            autoCapitalize="none"
            onSubmitEditing={() => setFocus('postcode')}
          />
          <FormTextField
            {...fieldProps}
            name="postcode"
            label={t('address.postcode')}
            className="min-w-32 flex-1"
            autoCapitalize="characters"
            onSubmitEditing={() => setFocus('city')}
          />
        </View>
        <FormTextField
          control={control}
          name="city"
          label={t('address.city')}
          autoCorrect={false}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      </View>
    </>
  );
}
