import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {NavigationRouteContext, useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {IconButton} from '@/components/ui/IconButton';
import {SheetInputContext} from '@/components/ui/Input';
import {Text} from '@/components/ui/Text';

import {useAnnouncement} from '../lib/useAnnouncement';
import {useBackHandler} from '../lib/useBackHandler';
import {useTrackUnsavedInput} from '../navigation/unsavedInput';
import {Notice} from './Notice';
import {SheetBody} from './SheetBody';
import {useRegisterOpenSheet} from './SheetHost';
import {HANDLE_HEIGHT, sheetProps} from './sheetParts';

const TOP_GAP = 24;
const ANIMATION = {duration: 220};

interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Protects typed text: no closing by a swipe or the backdrop, and Close asks first. */
  isForm?: boolean;
  /**
   * Mounted while the sheet shows, through a portal: they do not see contexts
   * of the screen, and an input's state belongs in a component among them.
   * The main action belongs in a `SheetFooter`, at any depth.
   */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const {isOpen} = props;
  // A share can open another screen at any time. The sheet keeps its input meanwhile.
  const isScreenFocused = useIsFocused();
  // A sheet inside another sheet has no route.
  const routeKey = useContext(NavigationRouteContext)?.key;
  // The portal host renders all sheets as siblings, so keys must be unique.
  const sheetId = useId();
  // The last open content stays up during the closing animation.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  // Each opening mounts a new panel, with new state in its children.
  const [closeCount, setCloseCount] = useState(0);
  const [panelKey, setPanelKey] = useState(0);

  if (isOpen && visibleProps !== props) {
    setVisibleProps(props);
    setPanelKey(closeCount);
  }

  useEffect(() => {
    if (isOpen) {
      return () => setCloseCount(count => count + 1);
    }
    const timer = setTimeout(() => setVisibleProps(null), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    visibleProps && (
      <Portal key={panelKey}>
        <SheetPanel
          key={`${sheetId}/${panelKey}`}
          {...visibleProps}
          isOpen={isOpen}
          isHidden={isOpen && !isScreenFocused}
          routeKey={routeKey}
        />
      </Portal>
    )
  );
}

interface SheetPanelProps extends SheetProps {
  isHidden: boolean;
  routeKey: string | undefined;
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  isForm = false,
  isHidden,
  routeKey,
  children,
}: SheetPanelProps): ReactElement {
  const {t} = useTranslation();
  const frame = useSafeAreaFrame();
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const registerOpenSheet = useRegisterOpenSheet();
  const sheetRef = useRef<BottomSheet>(null);
  const [hasTypedText, setHasTypedText] = useState(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const inputContext = useMemo(
    () => ({
      onChangeText(text: string) {
        setHasTypedText(text !== '');
        setIsAskingToDiscard(false);
      },
    }),
    [],
  );
  const requestClose =
    isForm && hasTypedText ? () => setIsAskingToDiscard(true) : onClose;
  const isActive = isOpen && !isHidden;
  useBackHandler(isActive, requestClose);
  useAnnouncement(title);
  useTrackUnsavedInput(routeKey, hasTypedText);

  useEffect(() => {
    if (isActive) {
      return registerOpenSheet();
    }
    Keyboard.dismiss();
  }, [isActive, registerOpenSheet]);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        accessibilityHint={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isForm ? 'none' : 'close'}
      />
    ),
    [isForm],
  );

  return (
    <View
      aria-hidden={!isActive}
      className="absolute inset-0"
      style={{
        pointerEvents: isActive ? 'auto' : 'none',
        opacity: isHidden ? 0 : 1,
      }}>
      <BottomSheet
        ref={sheetRef}
        {...sheetProps}
        animationConfigs={ANIMATION}
        topInset={topInset}
        keyboardBlurBehavior="restore"
        enablePanDownToClose={!isForm}
        backdropComponent={renderBackdrop}
        onClose={isOpen ? onClose : undefined}>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          className="flex-1">
          <SheetBody maxHeight={frame.height - topInset - HANDLE_HEIGHT}>
            <View className="-mb-1 -mr-3 flex-row items-center">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('actions.close')}
                onPress={requestClose}
              />
            </View>
            {isAskingToDiscard && (
              <Notice
                tone="danger"
                message={t('discard.title')}
                action={{label: t('discard.confirm'), onPress: onClose}}
              />
            )}
            <SheetInputContext value={inputContext}>
              {children}
            </SheetInputContext>
          </SheetBody>
        </View>
      </BottomSheet>
    </View>
  );
}
