import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from '@/components/ui/Text';

import {createRequiredContext} from '../lib/createRequiredContext';
import {useAnnouncement} from '../lib/useAnnouncement';
import {useKeyboardHeight} from '../lib/useKeyboardHeight';
import {useTheme} from '../theme/ThemeProvider';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

interface ToastControl {
  /** Replaces the toast that is showing. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Keeps toasts above `height` until the returned function is called. */
  reserveBottom: (height: number) => () => void;
}

const [ToastContext, useToast] =
  createRequiredContext<ToastControl>('ToastContext');

export {useToast};

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [toast, setToast] = useState<Toast | null>(null);
  const [reservedHeight, setReservedHeight] = useState(0);
  const control = useMemo<ToastControl>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      reserveBottom(height) {
        setReservedHeight(height);
        return () => setReservedHeight(0);
      },
    }),
    [],
  );

  return (
    <ToastContext value={control}>
      {children}
      {toast && (
        <ToastView
          toast={toast}
          bottom={keyboardHeight + Math.max(reservedHeight, insets.bottom) + 12}
          setToast={setToast}
        />
      )}
    </ToastContext>
  );
}

interface ToastViewProps {
  toast: Toast;
  bottom: number;
  setToast: (toast: null) => void;
}

function ToastView({toast, bottom, setToast}: ToastViewProps): ReactElement {
  const {shadows} = useTheme();
  const {message, action} = toast;
  useAnnouncement(message);

  useEffect(() => {
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return (
    <View
      role="status"
      className="absolute left-4 right-4 min-h-[52px] flex-row items-center rounded-md bg-inverse"
      style={{
        bottom,
        boxShadow: shadows.floating,
        pointerEvents: action ? 'auto' : 'none',
      }}>
      <Text className="flex-1 px-4 py-3 text-on-inverse">{message}</Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
          className="min-h-12 justify-center px-4 active:opacity-60">
          <Text className="font-bold text-on-inverse underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
