import Move from 'lucide-react-native/icons/move';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {markerIcons} from '@/entities/building/model/icons';
import type {
  DraftMarker,
  MarkerFields,
} from '@/entities/contribution/model/draft';
import {PhotoField} from '@/entities/photo/capture/ui/PhotoField';
import {FormTextField} from '@/shared/ui/FormTextField';

import {removeMarker, setPhoto, updateMarker} from '../model/draftChanges';
import {findLocalPhoto, getOwnSteps} from '../model/draftSelectors';
import {markerSchema} from '../model/schemas';
import {MARKER_TYPES} from '../model/types';
import {useDraftForm} from '../model/useDraftForm';
import type {Editor} from '../model/useEditor';
import {ChoiceField} from './ChoiceField';
import {DraftMap} from './DraftMap';
import {ItemPage} from './ItemPage';

interface MarkerPageProps {
  editor: Editor;
  marker: DraftMarker;
}

export function MarkerPage({editor, marker}: MarkerPageProps): ReactElement {
  const {t} = useTranslation(['contributionEditor', 'building']);
  const {draft, applyChange, closePage} = editor;
  const {id, type, label, unitRanges, accessCode, accessHours, photoId} =
    marker;
  const {control, handleSubmit, formState} = useDraftForm<MarkerFields>({
    schema: markerSchema,
    initialFields: {type, label, unitRanges, accessCode, accessHours},
    onChange: fields => applyChange(updateMarker(id, fields)),
    isChecked: editor.checkedStages.includes('markers'),
  });
  const ownStepCount = getOwnSteps(draft, id).length;

  return (
    <ItemPage
      editor={editor}
      title={t(`building:markerTypes.${type}`)}
      onBack={closePage}
      onDone={handleSubmit(closePage)}
      hasErrors={
        formState.isSubmitted && Object.keys(formState.errors).length > 0
      }
      deletion={{
        label: t('marker.delete'),
        title: t('marker.deleteTitle'),
        message:
          ownStepCount > 0
            ? t('marker.deleteWithSteps', {count: ownStepCount})
            : t('marker.deleteMessage'),
        onConfirm() {
          applyChange(removeMarker(id));
          closePage();
        },
      }}>
      <View className="gap-4">
        <FormTextField
          control={control}
          name="label"
          label={t('marker.label')}
          placeholder={t(`marker.labelExamples.${type}`)}
          enterKeyHint="done"
        />
        {type === 'door' && (
          <>
            <FormTextField
              control={control}
              name="unitRanges"
              label={t('marker.unitRanges')}
              hint={t('marker.unitRangesHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              enterKeyHint="done"
            />
            <FormTextField
              control={control}
              name="accessCode"
              label={t('marker.accessCode')}
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
              enterKeyHint="done"
            />
            <FormTextField
              control={control}
              name="accessHours"
              label={t('marker.accessHours')}
              placeholder={t('marker.accessHoursExample')}
              enterKeyHint="done"
            />
          </>
        )}
      </View>
      <PhotoField
        photoId={photoId}
        localPhoto={findLocalPhoto(draft, photoId)}
        onChange={photo => applyChange(setPhoto(id, photo))}
      />
      <DraftMap position={null} markers={[marker]}>
        <Button
          variant="secondary"
          icon={Move}
          label={t('marker.move')}
          onPress={() => editor.openPage({name: 'markerPosition', id})}
        />
      </DraftMap>
      <ChoiceField
        control={control}
        name="type"
        label={t('marker.type')}
        options={MARKER_TYPES.map(value => ({
          value,
          icon: markerIcons[value],
          label: t(`building:markerTypes.${value}`),
        }))}
      />
    </ItemPage>
  );
}
