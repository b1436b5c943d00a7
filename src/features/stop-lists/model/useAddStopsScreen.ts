import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createStop} from '@/entities/stop-list/model/createStop';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import type {StopInput, StopList} from '@/entities/stop-list/model/types';
import {useStopListActions} from '@/entities/stop-list/model/useStopListActions';
import {useStopLists} from '@/entities/stop-list/model/useStopListStore';
import {useToast} from '@/shared/ui/Toast';

import {parsePastedLines} from './parsePastedLines';

export type AddMode = 'search' | 'paste';

interface AddStopsScreenModel {
  list: StopList | undefined;
  mode: AddMode;
  setMode: (mode: AddMode) => void;
  /** Returns whether the stop was added. */
  addSearchResult: (input: StopInput) => boolean;
  pastedText: string;
  setPastedText: (text: string) => void;
  lines: string[];
  linesError: string | null;
  isReviewing: boolean;
  startReview: () => void;
  endReview: () => void;
  addPastedStops: (inputs: StopInput[]) => void;
  hasUnsavedLines: boolean;
  goBack: () => void;
}

export function useAddStopsScreen(
  listId: string,
  initialMode: AddMode,
): AddStopsScreenModel {
  const {t} = useTranslation(['stopLists', 'common']);
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {addStops, changeList} = useStopListActions();
  const list = useStopLists(lists => lists.get(listId));
  const [mode, setMode] = useState(initialMode);
  const [pastedText, setPastedText] = useState('');
  const [phase, setPhase] = useState<
    'editing' | 'empty' | 'reviewing' | 'added'
  >('editing');
  const {lines, error} = parsePastedLines(pastedText, list?.stopCount ?? 0);

  useEffect(() => {
    if (phase === 'added') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  return {
    list,
    mode,
    setMode,
    addSearchResult(input) {
      const stop = createStop(input);
      const isAdded = addStops(listId, [stop]);
      if (isAdded) {
        showToast({
          message: t('add.added', {address: formatStopAddress(stop).title}),
          action: {
            label: t('common:actions.undo'),
            onPress: () =>
              changeList(listId, {kind: 'deleteStop', stopId: stop.id}),
          },
        });
      }
      return isAdded;
    },
    pastedText,
    setPastedText(text) {
      setPastedText(text);
      setPhase('editing');
    },
    lines,
    linesError: phase === 'empty' ? t('add.linesRequired') : error,
    isReviewing: phase === 'reviewing' || phase === 'added',
    startReview() {
      if (error === null) {
        setPhase(lines.length > 0 ? 'reviewing' : 'empty');
      }
    },
    endReview: () => setPhase('editing'),
    addPastedStops(inputs) {
      if (phase !== 'added' && addStops(listId, inputs.map(createStop))) {
        showToast({
          message: t('addToList.added', {
            count: inputs.length,
            name: list?.name,
          }),
        });
        setPhase('added');
      }
    },
    hasUnsavedLines: lines.length > 0 && phase !== 'added',
    goBack: navigation.goBack,
  };
}
