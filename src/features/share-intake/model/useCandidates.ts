import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useResolvedAddresses} from '@/entities/building/api/buildingQueries';
import type {SearchResult} from '@/entities/building/model/types';
import {useIsOnline} from '@/shared/lib/useIsOnline';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';

import {createCandidate, isResolvable, type Candidate} from './candidates';

type OpenSheet = {type: 'edit' | 'matches'; text: string} | {type: 'addToList'};

interface CandidatesModel {
  candidates: Candidate[];
  /** The check failed although the device is online. */
  hasCheckFailed: boolean;
  retryCheck: () => void;
  sheet: OpenSheet | null;
  setSheet: (sheet: OpenSheet | null) => void;
  pickCandidate: (candidate: Candidate) => void;
  openAddress: (address: SearchResult) => void;
  /** A null `newText` removes the candidate. */
  replaceCandidate: (text: string, newText: string | null) => void;
}

export function useCandidates(
  texts: string[],
  onChange: (texts: string[]) => void,
): CandidatesModel {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const lines = texts.filter(isResolvable);
  const hasLines = lines.length > 0;
  const {data, isFetching, isError, refetch} = useResolvedAddresses(lines);
  const retryCheck = useCallback(
    () => hasLines && refetch(),
    [hasLines, refetch],
  );
  // The user may have unlocked an address meanwhile.
  useRefetchOnFocus(retryCheck);

  function openAddress(address: SearchResult): void {
    setSheet(null);
    navigation.navigate('AddressDetail', {address});
  }

  return {
    candidates: texts.map(text =>
      createCandidate(text, data ?? [], isFetching),
    ),
    hasCheckFailed: isOnline && isError && !data,
    retryCheck,
    sheet,
    setSheet,
    openAddress,

    pickCandidate({text, result}) {
      if (result) {
        openAddress(result);
      } else {
        setSheet({type: 'matches', text});
      }
    },

    replaceCandidate(text, newText) {
      setSheet(null);
      const newTexts = texts.flatMap(other =>
        other === text ? (newText ?? []) : other,
      );
      onChange([...new Set(newTexts)]);
    },
  };
}
