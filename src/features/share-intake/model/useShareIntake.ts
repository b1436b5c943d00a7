import {useMemo, useState} from 'react';

import type {Share} from '@/shared/navigation/routes';

import {
  findAddressCandidates,
  type AddressCandidates,
} from './extractAddressCandidates';
import {useSharedText, type SharedText} from './useSharedText';

interface ShareIntake extends AddressCandidates {
  sharedText: SharedText;
  /** Replaces what was found with the user's corrections. */
  setCandidates: (candidates: AddressCandidates) => void;
}

export function useShareIntake(share: Share): ShareIntake {
  const sharedText = useSharedText(share);
  const found = useMemo(
    () => findAddressCandidates(sharedText.text),
    [sharedText.text],
  );
  const [corrected, setCandidates] = useState<AddressCandidates | null>(null);

  return {...(corrected ?? found), sharedText, setCandidates};
}
