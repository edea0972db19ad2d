import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findShop, getShopColor, type Shop } from '../../domain/catalog';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { useFormatters } from '../../hooks/useFormatters';
import type { ValueOrigin } from '../../services/editor/loadEditorState';
import { colors } from '../../theme/tokens';
import { ShopPickerModal } from '../shopPicker/ShopPickerModal';
import { ColorDot } from '../ui/ColorDot';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { ScrollTarget } from './FormScrollView';
import { PickerButton } from './PickerButton';

interface ShopFieldProps {
  origin: ValueOrigin;
  onShopChange: (shopId: string) => Promise<void>;
}

export function ShopField({ origin, onShopChange }: ShopFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getShopShortName, getShopArea } = useFormatters();
  const { value: shopId, onChange, setFocusHandle, errorMessage } = useBowlField('shopId');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const shop = findShop(shopId);

  function getDetail(): string {
    if (!shop) return t('editor.shopHint');
    const isPrefilled = origin === 'lastBowl' || origin === 'sourceRecord';
    return isPrefilled ? t(`editor.prefill.${origin}`) : getShopArea(shop);
  }

  async function selectShop({ id }: Shop): Promise<void> {
    if (id !== shopId) {
      onChange(id);
      // The picker covers the form until then, so that neither typing nor Save precedes prefill.
      await onShopChange(id);
    }
    setIsPickerVisible(false);
  }

  return (
    <ScrollTarget ref={setFocusHandle} className="gap-2">
      <PickerButton
        label={t('bowl.fields.shopId')}
        leading={
          shop ? (
            <ColorDot color={getShopColor(shop)} />
          ) : (
            <Icon name="storefront" size={20} color={colors.secondary} />
          )
        }
        value={shop ? getShopShortName(shop) : t('shopPicker.title')}
        detail={getDetail()}
        isExpanded={isPickerVisible}
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <FieldError message={errorMessage} />
      <ShopPickerModal
        isVisible={isPickerVisible}
        onSelect={(selectedShop) => void selectShop(selectedShop)}
        onClose={() => setIsPickerVisible(false)}
      />
    </ScrollTarget>
  );
}
