import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {Draft, DraftMarker} from '@/entities/contribution/model/draft';
import {formatDraftAddress} from '@/entities/contribution/model/formatDraftAddress';
import {useSubmitContribution} from '@/entities/contribution/model/useSubmitContribution';
import {useIsOnline} from '@/shared/lib/useIsOnline';
import {QueueStorageError} from '@/shared/mutation-queue/model/errors';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {useToast} from '@/shared/ui/Toast';

import type {DraftChange} from './draftChanges';
import {getUsedPhotos} from './draftSelectors';
import {findProblems, type Problem} from './findProblems';
import {toSubmission} from './toSubmission';
import {STAGES, type Stage} from './types';
import {useDraft} from './useDraft';

/** What fills the screen: the current stage, or a page opened from it. */
export type EditorPage =
  | {name: 'stage'}
  | {name: 'buildingPosition'}
  | {name: 'newMarkerPosition'; type: DraftMarker['type']}
  | {name: 'marker' | 'markerPosition' | 'step'; id: string};

export interface Editor {
  draft: Draft;
  applyChange: (change: DraftChange) => void;
  hasSaveFailed: boolean;
  hasSubmitFailed: boolean;
  stage: Stage;
  page: EditorPage;
  /** The stages that the user has tried to pass, and whose problems now show. */
  checkedStages: Stage[];
  openStage: (stage: Stage) => void;
  openPage: (page: EditorPage) => void;
  closePage: () => void;
  /** Goes to the next stage, unless the current one has problems. */
  completeStage: () => void;
  submit: () => void;
  discard: () => void;
  leave: () => void;
}

export interface StageProps {
  editor: Editor;
  /** Empty until the stage is checked. */
  problems: Problem[];
}

function findInvalidStages(draft: Draft): Stage[] {
  return STAGES.filter(stage => findProblems(draft, stage).length > 0);
}

function getInitialStage(draft: Draft): Stage {
  const isRestored = draft.updatedAt !== null;
  return isRestored ? (findInvalidStages(draft)[0] ?? 'steps') : 'address';
}

export function useEditor(initialDraft: Draft): Editor {
  const {t} = useTranslation('contributionEditor');
  const navigation =
    useNavigation<RootScreenProps<'ContributionEditor'>['navigation']>();
  const {showToast} = useToast();
  const isOnline = useIsOnline();
  const submitContribution = useSubmitContribution();
  const {draft, applyChange, hasSaveFailed, deleteDraft} =
    useDraft(initialDraft);
  const [stage, setStage] = useState(() => getInitialStage(initialDraft));
  const [page, setPage] = useState<EditorPage>({name: 'stage'});
  const [checkedStages, setCheckedStages] = useState<Stage[]>([]);
  const [hasSubmitFailed, setHasSubmitFailed] = useState(false);

  // The iOS back swipe would close the whole editor, where Back goes one page.
  const canSwipeBack =
    draft.updatedAt === null && stage === 'address' && page.name === 'stage';
  useEffect(() => {
    navigation.setOptions({gestureEnabled: canSwipeBack});
  }, [navigation, canSwipeBack]);

  function openPage(nextPage: EditorPage): void {
    Keyboard.dismiss();
    setPage(nextPage);
  }

  function openStage(nextStage: Stage): void {
    Keyboard.dismiss();
    setStage(nextStage);
  }

  function completeStage(): void {
    const hasProblems = findProblems(draft, stage).length > 0;
    setCheckedStages(stages => (hasProblems ? [...stages, stage] : stages));
    openStage(
      hasProblems ? stage : (STAGES[STAGES.indexOf(stage) + 1] ?? stage),
    );
  }

  function submit(): void {
    const invalidStages = findInvalidStages(draft);
    if (invalidStages.length > 0 || draft.position === null) {
      setCheckedStages(stages => [...stages, ...invalidStages]);
      openStage(invalidStages[0] ?? 'address');
      return;
    }
    const usedPhotos = getUsedPhotos(draft);
    try {
      submitContribution({
        submission: toSubmission(draft, draft.position),
        formattedAddress: formatDraftAddress(draft),
        localPhotos: usedPhotos,
        replacesId: draft.correction?.contributionId,
      });
    } catch (error) {
      if (!(error instanceof QueueStorageError)) {
        throw error;
      }
      setHasSubmitFailed(true);
      return;
    }
    deleteDraft(draft.photos.filter(photo => !usedPhotos.includes(photo)));
    showToast({message: isOnline ? t('submitted') : t('queued')});
    navigation.popTo('Drawer', {screen: 'MyContributions'});
  }

  return {
    draft,
    applyChange,
    hasSaveFailed,
    hasSubmitFailed,
    stage,
    page,
    checkedStages,
    openStage,
    openPage,
    closePage: () => openPage({name: 'stage'}),
    completeStage,
    submit,
    discard() {
      deleteDraft(draft.photos);
      navigation.goBack();
    },
    leave: () => navigation.goBack(),
  };
}
