import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/ui/Card';
import type {RootScreenProps, Share} from '@/shared/navigation/routes';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {useShareIntake} from '../model/useShareIntake';
import {CandidatesView} from './CandidatesView';
import {ManualEntryView} from './ManualEntryView';
import {SharedImageCard} from './SharedImageCard';
import {SharedTextCard} from './SharedTextCard';

export function ShareIntakeScreen({
  route,
}: RootScreenProps<'ShareIntake'>): ReactElement {
  const {share} = route.params;
  // A new share replaces the params of the open screen, and must reset its state.
  return <ShareIntake key={share.id} share={share} />;
}

function ShareIntake({share}: {share: Share}): ReactElement {
  const {t} = useTranslation('shareIntake');
  const {sharedText, candidates, hasMore, setCandidates} =
    useShareIntake(share);
  const {content} = share;
  const imageCard = content.type === 'image' && (
    <SharedImageCard uri={content.uri} status={sharedText.status} />
  );

  if (sharedText.status === 'reading') {
    return (
      <Screen title={t('title')}>
        {imageCard}
        <Card className="p-0">
          <SkeletonRows rowCount={2} />
        </Card>
      </Screen>
    );
  }
  if (candidates.length === 0) {
    return (
      <ManualEntryView
        source={imageCard}
        sharedText={sharedText}
        onSubmit={setCandidates}
      />
    );
  }
  return (
    <CandidatesView
      source={imageCard || <SharedTextCard text={sharedText.text} />}
      texts={candidates}
      hasMore={hasMore}
      onChange={texts => setCandidates({candidates: texts, hasMore})}
    />
  );
}
