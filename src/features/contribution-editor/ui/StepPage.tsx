import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {markerIcons, stepIcons} from '@/entities/building/model/icons';
import type {
  DraftMarker,
  DraftStep,
  StepFields,
} from '@/entities/contribution/model/draft';
import {PhotoField} from '@/entities/photo/capture/ui/PhotoField';
import {limits} from '@/shared/api/generated/limits';
import {FormTextField} from '@/shared/ui/FormTextField';
import {SwitchRow} from '@/shared/ui/ListRow';
import {RowGroup} from '@/shared/ui/Section';

import {removeStep, setPhoto, updateStep} from '../model/draftChanges';
import {
  findLocalPhoto,
  getDistinctName,
  getDraftDoors,
  isBlankStep,
} from '../model/draftSelectors';
import {createStepSchema} from '../model/schemas';
import {STEP_KINDS} from '../model/types';
import {useDraftForm} from '../model/useDraftForm';
import type {Editor} from '../model/useEditor';
import {ChoiceField, type ChoiceOption} from './ChoiceField';
import {ItemPage} from './ItemPage';

/** Basements need a minus sign, which the iOS number pads lack. */
const FLOOR_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const SWITCHES = [
  {name: 'elevator', icon: markerIcons.elevator},
  {name: 'trolleyOk', icon: markerIcons.trolley_ramp},
] as const;

interface StepPageProps {
  editor: Editor;
  step: DraftStep;
}

export function StepPage({editor, step}: StepPageProps): ReactElement {
  const {t} = useTranslation(['contributionEditor', 'building']);
  const {draft, applyChange, closePage} = editor;
  const {id, photoId, ...initialFields} = step;
  const doors = getDraftDoors(draft);
  const {control, handleSubmit, formState} = useDraftForm<StepFields>({
    schema: createStepSchema(doors.map(door => door.id)),
    initialFields,
    onChange: fields => applyChange(updateStep(id, fields)),
    isChecked: editor.checkedStages.includes('steps') && !isBlankStep(step),
  });

  function deleteStep(): void {
    applyChange(removeStep(id));
    closePage();
  }

  function toOption(marker: DraftMarker): ChoiceOption {
    return {
      value: marker.id,
      icon: markerIcons[marker.type],
      label: getDistinctName(draft, marker),
    };
  }

  return (
    <ItemPage
      editor={editor}
      title={t('step.title', {order: draft.steps.indexOf(step) + 1})}
      onBack={isBlankStep(step) ? deleteStep : closePage}
      onDone={handleSubmit(closePage)}
      hasErrors={
        formState.isSubmitted && Object.keys(formState.errors).length > 0
      }
      deletion={{
        label: t('step.delete'),
        title: t('step.deleteTitle'),
        message: t('step.deleteMessage'),
        onConfirm: deleteStep,
      }}>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('step.text')}
        placeholder={t(`step.textExamples.${step.kind}`)}
        hint={t('step.textLength', {
          length: step.text.length,
          maxLength: limits.StepInput.text.maxLength,
        })}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('step.kind')}
        options={STEP_KINDS.map(value => ({
          value,
          icon: stepIcons[value],
          label: t(`building:stepKinds.${value}`),
        }))}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <FormTextField
          control={control}
          name="floor"
          label={t('step.floor')}
          hint={t('step.floorHint')}
          className="min-w-32 flex-1"
          keyboardType={FLOOR_KEYBOARD}
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="doorbellName"
          label={t('step.doorbellName')}
          className="min-w-32 flex-1"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </View>
      <PhotoField
        photoId={photoId}
        localPhoto={findLocalPhoto(draft, photoId)}
        onChange={photo => applyChange(setPhoto(id, photo))}
      />
      <RowGroup>
        {SWITCHES.map(({name, icon}) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({field}) => (
              <SwitchRow
                icon={icon}
                title={t(`step.${name}`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </RowGroup>
      {(doors.length > 1 || step.doorMarkerId !== null) && (
        <ChoiceField
          control={control}
          name="doorMarkerId"
          label={t('step.door')}
          hint={t('step.doorHint')}
          options={[
            {value: null, label: t('step.everyDoor')},
            ...doors.map(toOption),
          ]}
        />
      )}
      {draft.markers.length > 0 && (
        <ChoiceField
          control={control}
          name="markerId"
          label={t('step.marker')}
          hint={t('step.markerHint')}
          options={[
            {value: null, label: t('step.noMarker')},
            ...draft.markers.map(toOption),
          ]}
        />
      )}
    </ItemPage>
  );
}
