import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function ShopActions({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkOpener } = useServiceContext();
  const showToast = useToast();
  const { socialUrl } = shop;

  function openSocialAccount(): void {
    if (socialUrl === null) return;
    linkOpener
      .openUrl(socialUrl)
      .catch(() => showToast(t('shop.openSocialAccountFailed'), 'error'));
  }

  return (
    <View className="gap-2">
      <Button
        icon="add"
        label={t('shop.logHere')}
        onPress={() => navigation.navigate('LogEditor', { shopId: shop.id })}
      />
      <Button
        icon="open-in-new"
        label={t('shop.openSocialAccount')}
        variant="secondary"
        isDisabled={socialUrl === null}
        onPress={openSocialAccount}
      />
      {socialUrl === null && (
        <AppText variant="label" color="secondary" className="text-center">
          {t('shop.noSocialAccount')}
        </AppText>
      )}
    </View>
  );
}
