import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportCsv } from '../../hooks/useCsv';
import { useToast } from '../../hooks/useToast';
import { ListRow } from '../ui/ListRow';

export function CsvSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { mutate: exportCsv, isPending, fraction } = useExportCsv();
  const percent = Math.round((fraction ?? 0) * 100);

  return (
    <>
      <ListRow
        icon="ios-share"
        title={t('csv.exportTitle')}
        detail={isPending ? t('csv.exporting', { percent }) : t('csv.exportDetail')}
        isBusy={isPending}
        onPress={() =>
          exportCsv(undefined, { onError: () => showToast(t('csv.exportFailed'), 'error') })
        }
      />
      <ListRow
        icon="playlist-add"
        title={t('csv.importTitle')}
        detail={t('csv.importDetail')}
        onPress={() => navigation.navigate('CsvImport')}
      />
    </>
  );
}
