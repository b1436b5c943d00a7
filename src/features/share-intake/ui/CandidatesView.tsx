import ListPlus from 'lucide-react-native/icons/list-plus';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {AddToListSheet} from '@/entities/stop-list/ui/AddToListSheet';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {RowGroup, Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';

import {MAX_CANDIDATE_COUNT} from '../model/extractAddressCandidates';
import {useCandidates} from '../model/useCandidates';
import {CandidateRow} from './CandidateRow';
import {EditCandidateForm} from './EditCandidateForm';
import {MatchList} from './MatchList';

interface CandidatesViewProps {
  source: ReactNode;
  texts: string[];
  hasMore: boolean;
  onChange: (texts: string[]) => void;
}

export function CandidatesView({
  source,
  texts,
  hasMore,
  onChange,
}: CandidatesViewProps): ReactElement {
  const {t} = useTranslation(['shareIntake', 'common']);
  const model = useCandidates(texts, onChange);
  const {candidates, sheet, setSheet} = model;
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;
  const heading = t('candidates.found', {count: candidates.length});
  const closeSheet = (): void => setSheet(null);
  useAnnouncement(heading);

  const footer = (
    <>
      <Button
        variant={onlyCandidate ? 'secondary' : 'primary'}
        icon={ListPlus}
        label={onlyCandidate ? t('candidates.addOne') : t('candidates.addAll')}
        onPress={() => setSheet({type: 'addToList'})}
      />
      {onlyCandidate && (
        <Button
          label={t('candidates.open')}
          onPress={() => model.pickCandidate(onlyCandidate)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {source}
      {hasMore && (
        <Notice
          title={t('candidates.hasMoreTitle', {max: MAX_CANDIDATE_COUNT})}
          message={t('candidates.hasMore', {max: MAX_CANDIDATE_COUNT})}
        />
      )}
      {model.hasCheckFailed && (
        <Notice
          tone="warning"
          message={t('candidates.checkFailed')}
          action={{label: t('common:actions.retry'), onPress: model.retryCheck}}
        />
      )}
      <Section title={heading}>
        <RowGroup>
          {candidates.map(candidate => (
            <CandidateRow
              key={candidate.text}
              candidate={candidate}
              onPress={() => model.pickCandidate(candidate)}
              onEdit={() => setSheet({type: 'edit', text: candidate.text})}
            />
          ))}
        </RowGroup>
      </Section>

      <Sheet
        isForm
        isOpen={sheet?.type === 'edit'}
        title={t('edit.title')}
        onClose={closeSheet}>
        {sheet?.type === 'edit' && (
          <EditCandidateForm
            text={sheet.text}
            onSave={newText => model.replaceCandidate(sheet.text, newText)}
            onRemove={
              onlyCandidate
                ? undefined
                : () => model.replaceCandidate(sheet.text, null)
            }
          />
        )}
      </Sheet>
      <Sheet
        isOpen={sheet?.type === 'matches'}
        title={t('matches.title')}
        onClose={closeSheet}>
        {sheet?.type === 'matches' && (
          <MatchList text={sheet.text} onSelect={model.openAddress} />
        )}
      </Sheet>
      <AddToListSheet
        isOpen={sheet?.type === 'addToList'}
        addresses={candidates}
        onClose={closeSheet}
      />
    </Screen>
  );
}
