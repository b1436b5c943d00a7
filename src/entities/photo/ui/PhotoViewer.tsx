import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ResumableZoom} from 'react-native-zoom-toolkit';

import {IconButton} from '@/components/ui/IconButton';
import {useAdapters} from '@/shared/adapters/AdaptersContext';

const MAX_SCALE = 5;

interface PhotoViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

/** A photo on the whole screen, with pinch and double-tap zoom. */
export function PhotoViewer({
  uri,
  label,
  onClose,
}: PhotoViewerProps): ReactElement {
  const {t} = useTranslation();
  const {SystemBars} = useAdapters();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const [size, setSize] = useState({width: 0, height: 0});

  return (
    <Modal
      visible={isScreenFocused}
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <SystemBars style="light" />
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-black"
          onLayout={event => setSize(event.nativeEvent.layout)}>
          <ResumableZoom maxScale={MAX_SCALE}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{uri}}
              resizeMode="contain"
              style={{width: size.width, height: size.height}}
            />
          </ResumableZoom>
          <View className="absolute right-3" style={{top: insets.top + 12}}>
            <IconButton
              icon={X}
              color="white"
              className="bg-black/60"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
