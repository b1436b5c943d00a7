import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '@/shared/navigation/routes';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {useCloseOtherEditors} from '../model/useCloseOtherEditors';
import {useInitialDraft, type EditorParams} from '../model/useInitialDraft';
import {DraftEditor} from './DraftEditor';
import {StartPage} from './StartPage';

export function ContributionEditorScreen({
  route: {params},
}: RootScreenProps<'ContributionEditor'>): ReactElement {
  return params ? (
    <DraftLoader key={JSON.stringify(params)} params={params} />
  ) : (
    <StartPage />
  );
}

function DraftLoader({params}: {params: EditorParams}): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const {draft, isError, error, retry} = useInitialDraft(params);
  useCloseOtherEditors();

  return draft ? (
    <DraftEditor initialDraft={draft} />
  ) : (
    <Screen
      title={t('titles.loading')}
      subtitle={params.address?.formattedAddress}>
      {isError ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
