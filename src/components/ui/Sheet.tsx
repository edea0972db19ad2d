import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { colors, MIN_TOUCH_TARGET, radii, SCREEN_PADDING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View className="mb-1 mt-3 h-1 w-8 self-center rounded-full bg-outline" />;
}

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Rendered outside the screen's navigation context. Text entry belongs in a `Dialog`. */
  children: ReactNode;
}

export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useBackHandler(isVisible, onClose);

  useEffect(() => {
    if (isVisible) {
      // An open keyboard would cover the sheet.
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      // Dismissing a sheet that is not presented would prevent its next presentation.
      sheetRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      topInset={insets.top + MIN_TOUCH_TARGET}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: radii.card }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
      >
        <View role="dialog" aria-modal aria-label={title} className="gap-3 px-5">
          <View className="flex-row items-center gap-3">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="plain"
              onPress={onClose}
              className="-mr-3"
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
