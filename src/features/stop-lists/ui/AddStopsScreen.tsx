import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {TextField} from '@/components/ui/TextField';
import {MAX_STOP_COUNT} from '@/entities/stop-list/model/limits';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {Screen} from '@/shared/ui/Screen';
import {UnsavedChangesGuard} from '@/shared/ui/UnsavedChangesGuard';

import {useAddStopsScreen, type AddMode} from '../model/useAddStopsScreen';
import {PasteReview} from './PasteReview';
import {StopSearch} from './StopSearch';

export function AddStopsScreen({
  route,
}: RootScreenProps<'AddStops'>): ReactElement {
  const {t} = useTranslation(['stopLists', 'common']);
  const model = useAddStopsScreen(
    route.params.listId,
    route.params.mode ?? 'search',
  );
  const {list, mode, lines} = model;
  const stopCount = list?.stopCount ?? 0;
  const header = {
    title: t('list.addStops'),
    subtitle: list && `${t('stopCount', {count: stopCount})} · ${list.name}`,
  };

  return (
    <>
      {model.isReviewing ? (
        <PasteReview
          header={header}
          lines={lines}
          onEdit={model.endReview}
          onAdd={model.addPastedStops}
        />
      ) : (
        <Screen
          {...header}
          actions={
            mode === 'search' && (
              <IconButton
                variant="header"
                icon={Check}
                label={t('common:actions.done')}
                onPress={model.goBack}
              />
            )
          }
          footer={
            mode === 'paste' && (
              <Button label={t('add.check')} onPress={model.startReview} />
            )
          }>
          <SegmentedControl<AddMode>
            label={t('add.mode')}
            options={[
              {value: 'search', label: t('add.search')},
              {value: 'paste', label: t('add.paste')},
            ]}
            value={mode}
            onChange={model.setMode}
          />
          {mode === 'search' ? (
            <StopSearch stopCount={stopCount} onAdd={model.addSearchResult} />
          ) : (
            <TextField
              multiline
              autoCorrect={false}
              label={t('add.linesLabel')}
              placeholder={t('add.linesPlaceholder')}
              hint={t('add.linesHint', {
                count: lines.length,
                max: MAX_STOP_COUNT,
              })}
              error={model.linesError ?? undefined}
              value={model.pastedText}
              onChangeText={model.setPastedText}
              style={{height: 220}}
            />
          )}
        </Screen>
      )}
      <UnsavedChangesGuard isActive={model.hasUnsavedLines} />
    </>
  );
}
