import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServiceContext } from '../../hooks/useServiceContext';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { LinkRow } from './LinkRow';

export function AboutSettingsGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version, supportUrl } = useServiceContext().appInfo;
  return (
    <View className="gap-3">
      <ListGroup title={t('about.title')}>
        <ListRow
          icon="privacy-tip"
          title={t('about.privacy.title')}
          detail={t('about.privacy.detail')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="favorite-border"
          title={t('about.credits.title')}
          detail={t('about.credits.detail')}
          onPress={() => navigation.navigate('Credits')}
        />
        {supportUrl !== null && (
          <LinkRow
            icon="mail-outline"
            title={t('about.contact')}
            detail={t('about.contactDetail')}
            url={supportUrl}
          />
        )}
        <ListRow icon="info-outline" title={t('about.version')} detail={version} />
      </ListGroup>
      <AppText variant="label" color="secondary" className="px-1">
        {t('common.disclaimer')}
      </AppText>
    </View>
  );
}
