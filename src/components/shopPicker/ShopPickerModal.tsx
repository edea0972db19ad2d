import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Shop } from '../../domain/catalog';
import { colors } from '../../theme/tokens';
import { Screen } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { ShopPicker } from './ShopPicker';

interface ShopPickerModalProps {
  isVisible: boolean;
  title?: string;
  /** Selecting does not call `onClose`; the caller hides the modal. */
  onSelect: (shop: Shop) => void;
  onClose: () => void;
}

/** An enclosing `ScrollView` needs `keyboardShouldPersistTaps`, or it consumes the first tap. */
export function ShopPickerModal({
  isVisible,
  title,
  onSelect,
  onClose,
}: ShopPickerModalProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const heading = title ?? t('shopPicker.title');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading}
      animationType={isMotionReduced ? 'none' : 'slide'}
      backdropColor={colors.background}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <Screen>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <TopBar isModal title={heading} onBack={onClose} />
          <ShopPicker onSelect={onSelect} />
        </KeyboardAvoidingView>
      </Screen>
    </Modal>
  );
}
