import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastBackupLabel } from '../../hooks/useLastBackupLabel';
import { CsvSettingsRows } from '../csv/CsvSettingsRows';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

export function DataSettingsGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <View className="gap-3">
      <ListGroup title={t('settings.data.title')}>
        <CsvSettingsRows />
        <ListRow
          icon="archive"
          title={t('backup.title')}
          detail={lastBackupLabel}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="settings-backup-restore"
          title={t('backup.restore.title')}
          detail={t('settings.data.restoreDetail')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>
      <Notice
        icon="warning-amber"
        title={t('settings.data.warningTitle')}
        message={t('settings.data.warningMessage')}
      />
    </View>
  );
}
