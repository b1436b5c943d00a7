import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {
  useAddressSearch,
  type AddressSearch,
} from '@/entities/building/api/useAddressSearch';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {useBackHandler} from '@/shared/lib/useBackHandler';
import {useKeyboardHeight} from '@/shared/lib/useKeyboardHeight';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';
import type {AddressReference} from '@/shared/navigation/routes';

import {useFirstLocationRequest} from './useLocationAccess';

interface Home {
  text: string;
  setText: (text: string) => void;
  search: AddressSearch;
  keyboardHeight: number;
  openAddress: (address: AddressReference) => void;
}

export function useHome(): Home {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const search = useAddressSearch(text);
  const keyboardHeight = useKeyboardHeight();
  const isFocused = useIsFocused();
  useFirstLocationRequest();
  useBackHandler(isFocused && text !== '', () => setText(''));
  useRefetchOnFocus(search.refetch);
  useAnnouncement(
    search.status === 'success'
      ? t('resultCount', {count: search.results.length})
      : null,
  );

  return {
    text,
    setText,
    search,
    keyboardHeight,
    openAddress(address) {
      Keyboard.dismiss();
      navigation.navigate('AddressDetail', {address});
    },
  };
}
