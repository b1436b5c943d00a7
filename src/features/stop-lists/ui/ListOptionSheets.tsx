import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useStopListActions} from '@/entities/stop-list/model/useStopListActions';
import {ListNameForm} from '@/entities/stop-list/ui/ListNameForm';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {RowGroup} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';
import {useToast} from '@/shared/ui/Toast';

import type {ListSheetsProps} from '../model/useStopListScreen';

interface ListOptionSheetsProps extends ListSheetsProps {
  onPaste: () => void;
  onDeleted: () => void;
}

export function ListOptionSheets({
  list,
  sheet,
  openSheet,
  closeSheet,
  onPaste,
  onDeleted,
}: ListOptionSheetsProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const {changeList} = useStopListActions();
  const {showToast} = useToast();

  function renameList(name: string): void {
    if (name === list.name || changeList(list.id, {kind: 'renameList', name})) {
      closeSheet();
    }
  }

  function deleteList(): void {
    closeSheet();
    if (changeList(list.id, {kind: 'deleteList'})) {
      showToast({message: t('list.deleted')});
      onDeleted();
    }
  }

  return (
    <>
      <Sheet
        isOpen={sheet?.name === 'options'}
        onClose={closeSheet}
        title={list.name}>
        <RowGroup>
          <ListRow
            icon={ClipboardPaste}
            title={t('list.paste')}
            onPress={() => {
              closeSheet();
              onPaste();
            }}
          />
          {list.stops?.length ? (
            <ListRow
              icon={Download}
              title={t('download.title')}
              onPress={() => openSheet({name: 'download'})}
            />
          ) : null}
          <ListRow
            icon={Pencil}
            title={t('list.rename')}
            onPress={() => openSheet({name: 'rename'})}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('list.delete')}
            onPress={() => openSheet({name: 'delete'})}
          />
        </RowGroup>
      </Sheet>
      <Sheet
        isForm
        isOpen={sheet?.name === 'rename'}
        onClose={closeSheet}
        title={t('list.rename')}>
        <ListNameForm currentName={list.name} onSubmit={renameList} />
      </Sheet>
      <ConfirmSheet
        isOpen={sheet?.name === 'delete'}
        onClose={closeSheet}
        title={t('list.deleteTitle')}
        message={t('list.deleteMessage', {
          name: list.name,
          count: list.stopCount,
        })}
        confirmLabel={t('list.deleteConfirm')}
        onConfirm={deleteList}
      />
    </>
  );
}
