import {PortalProvider} from '@gorhom/portal';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {createRequiredContext} from '../lib/createRequiredContext';
import {useToast} from './Toast';

/** Counts a sheet as open until the returned function is called. */
type RegisterOpenSheet = () => () => void;

const [SheetHostContext, useRegisterOpenSheet] =
  createRequiredContext<RegisterOpenSheet>('SheetHostContext');

export {useRegisterOpenSheet};

/** Draws sheets above `children`, which screen readers skip while one is open. */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const {hideToast} = useToast();
  const registerOpenSheet = useCallback(() => {
    // A toast would cover the sheet's buttons.
    hideToast();
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [hideToast]);
  const isCovered = openSheetCount > 0;

  return (
    <SheetHostContext value={registerOpenSheet}>
      <PortalProvider>
        <View
          className="flex-1"
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={
            isCovered ? 'no-hide-descendants' : 'auto'
          }>
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}
