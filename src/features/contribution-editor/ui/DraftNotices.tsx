import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useBuilding} from '@/entities/building/api/buildingQueries';
import {Notice} from '@/shared/ui/Notice';

import type {Editor} from '../model/useEditor';

export function SaveFailedNotice({
  editor,
}: {
  editor: Editor;
}): ReactElement | null {
  const {t} = useTranslation(['contributionEditor', 'common']);
  return editor.hasSaveFailed ? (
    <Notice
      tone="danger"
      title={t('notices.saveFailed')}
      message={t('common:errors.storageFull')}
      action={{
        label: t('common:actions.retry'),
        onPress: () => editor.applyChange(draft => draft),
      }}
    />
  ) : null;
}

export function DraftNotices({editor}: {editor: Editor}): ReactElement {
  const {t} = useTranslation('contributionEditor');
  const {buildingId, baseVersion, correction} = editor.draft;
  const {data: building} = useBuilding(buildingId);
  const isOutdated =
    building !== undefined && building.version > (baseVersion ?? 0);

  return (
    <>
      <SaveFailedNotice editor={editor} />
      {correction?.reason ? (
        <Notice
          tone="warning"
          icon={MessageSquareText}
          title={t('notices.reason')}
          message={correction.reason}
        />
      ) : null}
      {isOutdated && (
        <Notice
          tone="warning"
          title={t('notices.outdatedTitle')}
          message={t('notices.outdated')}
        />
      )}
    </>
  );
}
