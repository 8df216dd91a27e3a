import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';
import { GUTTER, radii } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.88;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** A bottom sheet that is open while it is mounted. It fits its content, then scrolls. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  // A push, a link or a 401 can open another screen, and the sheet would cover it.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An unmounted sheet still slides out, and by then its owner may have opened another.
      onDismiss={() => isMountedRef.current && onClose()}
      stackBehavior="push"
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.inputBorder, width: 40 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ paddingBottom: insets.bottom + GUTTER }}
        >
          <View className="flex-row items-center gap-3 pb-1 pl-4 pr-2">
            <Text role="heading" variant="heading" className="flex-1" numberOfLines={2}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
