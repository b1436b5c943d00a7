import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';

import type {RootScreenProps} from '@/shared/navigation/routes';

type Props = RootScreenProps<'ContributionEditor'>;

/**
 * A share can lead to a second editor above the first. If both held one draft,
 * the lower would later overwrite it. Their drafts are stored, so they can close.
 */
export function useCloseOtherEditors(): void {
  const navigation = useNavigation<Props['navigation']>();
  const {key, name} = useRoute<Props['route']>();

  useEffect(() => {
    const state = navigation.getState();
    const routes = state.routes.filter(
      route => route.key === key || route.name !== name || !route.params,
    );
    if (routes.length < state.routes.length) {
      navigation.dispatch(
        CommonActions.reset({...state, routes, index: routes.length - 1}),
      );
    }
  }, [navigation, key, name]);
}
