import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

/** While `isActive`, leaving the screen needs a confirmation. */
export function UnsavedChangesGuard({
  isActive,
}: {
  isActive: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({data}) => setAction(data.action));

  return (
    <ConfirmSheet
      isOpen={action !== null}
      onClose={() => setAction(null)}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => action && navigation.dispatch(action)}
    />
  );
}
