import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {getDoorPath, getDoors} from '@/entities/building/model/directions';
import {splitAddress} from '@/entities/building/model/splitAddress';
import type {Directions, Marker} from '@/entities/building/model/types';
import {DoorPicker} from '@/entities/building/ui/DoorPicker';
import {DoorSummary} from '@/entities/building/ui/DoorSummary';
import {StepView} from '@/entities/building/ui/StepView';
import {formatDraftAddress} from '@/entities/contribution/model/formatDraftAddress';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Section} from '@/shared/ui/Section';

import {noteSchema} from '../model/schemas';
import {toDirections} from '../model/toSubmission';
import {useDraftForm} from '../model/useDraftForm';
import type {StageProps} from '../model/useEditor';
import {DraftMap} from './DraftMap';

export function PreviewStage({editor}: StageProps): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const {draft} = editor;
  const directions = toDirections(draft);
  const doors = getDoors(directions);
  const [doorId, setDoorId] = useState(doors[0]?.id ?? null);
  const path = getDoorPath(directions, doorId);
  const {title, locality} = splitAddress(formatDraftAddress(draft));
  const {control} = useDraftForm({
    schema: noteSchema,
    initialFields: {authorNote: draft.authorNote},
    onChange: fields =>
      editor.applyChange(current => ({...current, ...fields})),
    isChecked: editor.checkedStages.includes('preview'),
  });

  return (
    <>
      <Section title={t('preview.summary')}>
        <DraftMap position={draft.position} markers={path.markers} />
        <Card className="gap-3">
          <View>
            <Text variant="title">{title}</Text>
            {locality ? <Text className="text-muted">{locality}</Text> : null}
          </View>
          {doors.length > 1 && (
            <DoorPicker doors={doors} doorId={doorId} onSelect={setDoorId} />
          )}
          <DoorSummary directions={directions} doorId={doorId} />
        </Card>
      </Section>
      <GuidancePreview
        key={doorId}
        path={path}
        door={doors.find(({id}) => id === doorId)}
      />
      <FormTextField
        multiline
        control={control}
        name="authorNote"
        label={t('preview.note')}
        hint={t('preview.noteHint')}
      />
    </>
  );
}

interface GuidancePreviewProps {
  path: Directions;
  door: Marker | undefined;
}

function GuidancePreview({
  path,
  door,
}: GuidancePreviewProps): ReactElement | null {
  const {t} = useTranslation('contributionEditor');
  const [index, setIndex] = useState(0);
  const {steps} = path;
  const step = steps[index];

  if (!step) {
    return null;
  }
  return (
    <Section title={t('preview.guidance')}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" className="flex-1">
            {t('preview.progress', {order: index + 1, count: steps.length})}
          </Text>
          <IconButton
            variant="soft"
            icon={ChevronLeft}
            label={t('preview.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            variant="soft"
            icon={ChevronRight}
            label={t('preview.next')}
            isDisabled={index === steps.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
        <View className="min-h-72">
          <StepView step={step} path={path} door={door} />
        </View>
      </Card>
    </Section>
  );
}
