import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Coordinates } from '../../domain/catalog';
import { useLocateUser } from '../../hooks/useLocateUser';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useToast } from '../../hooks/useToast';
import type { LocationResult } from '../../services/location';
import { colors } from '../../theme/tokens';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

interface LocateButtonProps {
  /** `position` is `null` when permission is denied or the request fails. */
  onResult: (position: Coordinates | null) => void;
}

export function LocateButton({ onResult }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useServiceContext();
  const showToast = useToast();
  const locateMutation = useLocateUser();
  const [isDeniedDialogVisible, setIsDeniedDialogVisible] = useState(false);

  function handleResult(result: LocationResult): void {
    onResult(result.status === 'located' ? result.position : null);
    if (result.status === 'denied') setIsDeniedDialogVisible(true);
    if (result.status === 'unavailable') showToast(t('common.locationUnavailable'), 'error');
  }

  function openSystemSettings(): void {
    setIsDeniedDialogVisible(false);
    void linkOpener.openSystemSettings();
  }

  return (
    <View className="self-end">
      {locateMutation.isPending ? (
        <View className="h-14 w-14 items-center justify-center rounded-full bg-primary">
          <ActivityIndicator accessible aria-label={t('common.loading')} color={colors.onPrimary} />
        </View>
      ) : (
        <IconButton
          icon="my-location"
          label={t('map.locate')}
          variant="floating"
          onPress={() => locateMutation.mutate(undefined, { onSuccess: handleResult })}
        />
      )}
      <ConfirmDialog
        isVisible={isDeniedDialogVisible}
        title={t('map.locationDeniedTitle')}
        message={t('common.locationDenied')}
        confirmLabel={t('common.openSystemSettings')}
        onConfirm={openSystemSettings}
        onClose={() => setIsDeniedDialogVisible(false)}
      />
    </View>
  );
}
