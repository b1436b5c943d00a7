import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/ui/IconButton';
import {IsInSheetContext} from '@/components/ui/Input';
import {Text} from '@/components/ui/Text';

import {useAnnouncement} from '../lib/useAnnouncement';
import {useBackHandler} from '../lib/useBackHandler';
import {useRegisterOpenSheet} from './SheetHost';
import {sheetProps} from './sheetParts';

const TOP_GAP = 24;

interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Turns off closing by a swipe or the backdrop, to protect typed text. */
  isForm?: boolean;
  /**
   * Mounted while the sheet shows, through a portal: they do not see contexts
   * of the screen, and an input's state belongs in a component among them.
   */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const {isOpen} = props;
  // Each opening mounts a new modal, so that it cannot race with the previous
  // one's closing animation. The last open content stays up while it closes.
  const [opening, setOpening] = useState({
    count: 0,
    props: null as SheetProps | null,
  });
  const [wasOpen, setWasOpen] = useState(false);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
  }
  if (isOpen && opening.props !== props) {
    setOpening({count: opening.count + (wasOpen ? 0 : 1), props});
  }

  return (
    opening.props && (
      <SheetModal key={opening.count} {...opening.props} isOpen={isOpen} />
    )
  );
}

function renderBackdrop(
  props: BottomSheetBackdropProps,
  isForm: boolean,
): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={isForm ? 'none' : 'close'}
    />
  );
}

const renderFormBackdrop = (props: BottomSheetBackdropProps): ReactElement =>
  renderBackdrop(props, true);
const renderClosingBackdrop = (props: BottomSheetBackdropProps): ReactElement =>
  renderBackdrop(props, false);

function SheetModal({
  isOpen,
  onClose,
  title,
  isForm = false,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const registerOpenSheet = useRegisterOpenSheet();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useBackHandler(isOpen, onClose);
  useAnnouncement(isOpen ? title : null);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current?.present();
    const unregister = registerOpenSheet();
    return () => {
      unregister();
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        // The library replaces its ref on each render, so read the latest one.
        // eslint-disable-next-line react-hooks/exhaustive-deps
        modalRef.current?.dismiss();
      }
    };
  }, [isOpen, registerOpenSheet]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...sheetProps}
      stackBehavior="push"
      topInset={insets.top + TOP_GAP}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!isForm}
      backdropComponent={isForm ? renderFormBackdrop : renderClosingBackdrop}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          className="gap-4 px-5"
          style={{paddingBottom: insets.bottom + 16}}>
          <View className="-mb-1 -mr-3 flex-row items-center">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
