import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import type {Draft} from '@/entities/contribution/model/draft';
import {useLocalPhotoUris} from '@/entities/photo/capture/model/useLocalPhotoUris';
import {LocalPhotoUrisContext} from '@/entities/photo/ui/Photo';

import {addMarker, updateMarker} from '../model/draftChanges';
import {getUsedPhotos} from '../model/draftSelectors';
import {useEditor, type Editor} from '../model/useEditor';
import {MarkerPage} from './MarkerPage';
import {PositionPage} from './PositionPage';
import {StagePage} from './StagePage';
import {StepPage} from './StepPage';

export function DraftEditor({
  initialDraft,
}: {
  initialDraft: Draft;
}): ReactElement {
  const editor = useEditor(initialDraft);
  const photoUris = useLocalPhotoUris(getUsedPhotos(editor.draft));

  return (
    <LocalPhotoUrisContext value={photoUris}>
      <CurrentPage editor={editor} />
    </LocalPhotoUrisContext>
  );
}

function CurrentPage({editor}: {editor: Editor}): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const {draft, page, applyChange, openPage, closePage} = editor;
  const itemId = 'id' in page ? page.id : null;
  const marker = draft.markers.find(({id}) => id === itemId);
  const step = draft.steps.find(({id}) => id === itemId);

  if (page.name === 'buildingPosition') {
    return (
      <PositionPage
        draft={draft}
        title={t('position.buildingTitle')}
        initialPosition={draft.position}
        onCancel={closePage}
        onConfirm={position => {
          applyChange(current => ({...current, position}));
          closePage();
        }}
      />
    );
  }
  if (page.name === 'newMarkerPosition') {
    return (
      <PositionPage
        draft={draft}
        title={t(`position.titles.${page.type}`)}
        marker={{id: null, type: page.type}}
        initialPosition={draft.position}
        onCancel={closePage}
        onConfirm={position => {
          const id = createUuid();
          applyChange(addMarker(id, page.type, position));
          openPage({name: 'marker', id});
        }}
      />
    );
  }
  if (marker && page.name === 'markerPosition') {
    return (
      <PositionPage
        draft={draft}
        title={t(`position.titles.${marker.type}`)}
        marker={marker}
        initialPosition={{lat: marker.lat, lng: marker.lng}}
        onCancel={() => openPage({name: 'marker', id: marker.id})}
        onConfirm={position => {
          applyChange(updateMarker(marker.id, position));
          openPage({name: 'marker', id: marker.id});
        }}
      />
    );
  }
  if (marker) {
    return <MarkerPage editor={editor} marker={marker} />;
  }
  return step ? (
    <StepPage editor={editor} step={step} />
  ) : (
    <StagePage editor={editor} />
  );
}
