import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {MAX_NOTE_LENGTH} from '@/entities/stop-list/model/limits';
import {selectStop} from '@/entities/stop-list/model/useStop';
import {useStopListActions} from '@/entities/stop-list/model/useStopListActions';
import {SkipStopSheet} from '@/entities/stop-list/ui/SkipStopSheet';
import {TextForm} from '@/entities/stop-list/ui/TextForm';
import {Sheet} from '@/shared/ui/Sheet';

import type {ListSheetsProps} from '../model/useStopListScreen';
import {StopActions} from './StopActions';

export function StopSheets(props: ListSheetsProps): ReactElement {
  const {list, sheet, closeSheet} = props;
  const {t} = useTranslation('stopLists');
  const {changeList} = useStopListActions();
  const selected =
    sheet && 'stopId' in sheet ? selectStop(list, sheet.stopId) : null;
  const sheetName = selected && sheet?.name;
  const title = selected ? formatStopAddress(selected.stop).title : '';

  function saveNote(text: string): void {
    const stopId = selected?.stop.id;
    const note = text || null;
    if (stopId && changeList(list.id, {kind: 'setNote', stopId, note})) {
      closeSheet();
    }
  }

  return (
    <>
      <Sheet isOpen={sheetName === 'stop'} onClose={closeSheet} title={title}>
        {selected && <StopActions {...props} selected={selected} />}
      </Sheet>
      <SkipStopSheet
        reference={selected && sheetName === 'skip' ? selected.reference : null}
        onClose={closeSheet}
      />
      <Sheet
        isForm
        isOpen={sheetName === 'note'}
        onClose={closeSheet}
        title={title}>
        <TextForm
          multiline
          label={t('stop.note')}
          placeholder={t('stop.notePlaceholder')}
          initialText={selected?.stop.note ?? ''}
          maxLength={MAX_NOTE_LENGTH}
          submitLabel={t('stop.saveNote')}
          onSubmit={saveNote}
        />
      </Sheet>
    </>
  );
}
