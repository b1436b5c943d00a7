import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {
  useAddressSearch,
  type AddressSearch,
} from '@/entities/building/api/useAddressSearch';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';
import type {AddressReference} from '@/shared/navigation/routes';

import {useFirstLocationRequest} from './useLocationAccess';

interface Home {
  text: string;
  setText: (text: string) => void;
  search: AddressSearch;
  isKeyboardOpen: boolean;
  openAddress: (address: AddressReference) => void;
}

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isOpen;
}

export function useHome(): Home {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const search = useAddressSearch(text);
  const isKeyboardOpen = useIsKeyboardOpen();
  useFirstLocationRequest();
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
    isKeyboardOpen,
    openAddress(address) {
      Keyboard.dismiss();
      navigation.navigate('AddressDetail', {address});
    },
  };
}
