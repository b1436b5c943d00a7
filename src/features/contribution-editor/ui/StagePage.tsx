import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import {useState, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {FieldError} from '@/components/ui/FieldError';
import {IconButton} from '@/components/ui/IconButton';
import {formatDraftAddress} from '@/entities/contribution/model/formatDraftAddress';
import {FormScrollView} from '@/shared/ui/FormScrollView';
import {Screen} from '@/shared/ui/Screen';

import {findMessage, findProblems} from '../model/findProblems';
import {STAGES, type Stage} from '../model/types';
import type {Editor, StageProps} from '../model/useEditor';
import {useFocusedBackHandler} from '../model/useFocusedBackHandler';
import {AddressStage} from './AddressStage';
import {DraftNotices} from './DraftNotices';
import {LeaveSheet} from './LeaveSheet';
import {MarkersStage} from './MarkersStage';
import {PreviewStage} from './PreviewStage';
import {StageTabs} from './StageTabs';
import {StepsStage} from './StepsStage';

const STAGE_VIEWS: Record<Stage, ComponentType<StageProps>> = {
  address: AddressStage,
  markers: MarkersStage,
  steps: StepsStage,
  preview: PreviewStage,
};

export function StagePage({editor}: {editor: Editor}): ReactElement {
  const {t} = useTranslation(['contributionEditor', 'common']);
  const {draft, stage, checkedStages} = editor;
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const problems = checkedStages.includes(stage)
    ? findProblems(draft, stage)
    : [];
  const StageView = STAGE_VIEWS[stage];

  function requestLeave(): void {
    if (draft.updatedAt === null) {
      editor.leave();
    } else {
      setIsLeaveSheetOpen(true);
    }
  }

  function goBack(): void {
    const previousStage = STAGES[STAGES.indexOf(stage) - 1];
    if (previousStage) {
      editor.openStage(previousStage);
    } else {
      requestLeave();
    }
  }

  useFocusedBackHandler(goBack);

  // Beside the button, an error is visible wherever the page is scrolled to.
  const footerError = editor.hasSubmitFailed
    ? t('common:errors.storageFull')
    : (findMessage(problems, 'stage') ??
      (problems.length > 0 ? t('errors.seeAbove') : undefined));

  return (
    <Screen
      layout="list"
      title={
        draft.correction ? t('titles.correction') : t(`titles.${draft.type}`)
      }
      subtitle={formatDraftAddress(draft)}
      onBack={goBack}
      actions={
        <IconButton
          variant="header"
          icon={X}
          label={t('leave.action')}
          onPress={requestLeave}
        />
      }
      footer={
        <>
          {footerError ? <FieldError message={footerError} /> : null}
          {stage === 'preview' ? (
            <Button icon={Send} label={t('submit')} onPress={editor.submit} />
          ) : (
            <Button label={t(`next.${stage}`)} onPress={editor.completeStage} />
          )}
        </>
      }>
      <StageTabs editor={editor} />
      <FormScrollView
        key={stage}
        contentContainerStyle={{flexGrow: 1, gap: 20, padding: 16}}>
        <DraftNotices editor={editor} />
        <StageView editor={editor} problems={problems} />
      </FormScrollView>
      <LeaveSheet
        editor={editor}
        isOpen={isLeaveSheetOpen}
        onClose={() => setIsLeaveSheetOpen(false)}
      />
    </Screen>
  );
}
