import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import type {DraftStep} from '@/entities/contribution/model/draft';
import {limits} from '@/shared/api/generated/limits';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Notice} from '@/shared/ui/Notice';
import {RowGroup, Section} from '@/shared/ui/Section';

import {addStep, moveStep} from '../model/draftChanges';
import {
  findLocalPhoto,
  getDistinctName,
  getDraftDoors,
} from '../model/draftSelectors';
import {findMessage} from '../model/findProblems';
import type {StageProps} from '../model/useEditor';
import {ItemRow} from './ItemRow';

const MAX_STEP_COUNT = limits.ContributionPayload.steps.maxItems;

export function StepsStage({editor, problems}: StageProps): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const {steps} = editor.draft;

  function openNewStep(): void {
    const id = createUuid();
    editor.applyChange(addStep(id));
    editor.openPage({name: 'step', id});
  }

  if (steps.length === 0) {
    return (
      <EmptyState
        icon={Footprints}
        title={t('steps.emptyTitle')}
        message={t('steps.emptyMessage')}
        action={{label: t('steps.add'), onPress: openNewStep}}
      />
    );
  }
  return (
    <>
      <Section title={t('counts.steps', {count: steps.length})}>
        <RowGroup>
          {steps.map((step, index) => (
            <StepRow
              key={step.id}
              editor={editor}
              problems={problems}
              step={step}
              order={index + 1}
            />
          ))}
        </RowGroup>
      </Section>
      {steps.length >= MAX_STEP_COUNT ? (
        <Notice message={t('steps.limit', {count: MAX_STEP_COUNT})} />
      ) : (
        <Button
          variant="soft"
          className="min-h-14 border-brand-text"
          icon={Plus}
          label={t('steps.add')}
          onPress={openNewStep}
        />
      )}
    </>
  );
}

interface StepRowProps extends StageProps {
  step: DraftStep;
  order: number;
}

function StepRow({editor, problems, step, order}: StepRowProps): ReactElement {
  const {t} = useTranslation(['contributionEditor', 'building']);
  const {draft, applyChange} = editor;
  const door = getDraftDoors(draft).find(({id}) => id === step.doorMarkerId);

  return (
    <ItemRow
      isPhotoLeading
      leading={
        <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-brand-soft">
          <Text variant="caption" className="font-bold text-brand-text">
            {order}
          </Text>
        </View>
      }
      title={step.text.trim() || t('steps.untitled')}
      details={[
        t(`building:stepKinds.${step.kind}`),
        door && t('steps.onlyDoor', {name: getDistinctName(draft, door)}),
      ]}
      photoId={step.photoId}
      localPhoto={findLocalPhoto(draft, step.photoId)}
      error={findMessage(problems, step.id)}
      onPress={() => editor.openPage({name: 'step', id: step.id})}
      trailing={
        draft.steps.length > 1 && (
          <View>
            <IconButton
              icon={ChevronUp}
              label={t('steps.moveUp', {order})}
              isDisabled={order === 1}
              onPress={() => applyChange(moveStep(step.id, -1))}
            />
            <IconButton
              icon={ChevronDown}
              label={t('steps.moveDown', {order})}
              isDisabled={order === draft.steps.length}
              onPress={() => applyChange(moveStep(step.id, 1))}
            />
          </View>
        )
      }
    />
  );
}
