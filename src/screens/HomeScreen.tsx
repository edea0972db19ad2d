import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeLog } from '../components/home/HomeLog';
import { RecordSearch } from '../components/home/RecordSearch';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useDeviceDate } from '../hooks/useCurrentDate';
import { useFormatters } from '../hooks/useFormatters';
import { useLogSummary } from '../hooks/useRecords';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useDeviceDate();
  const hasRecords = (useLogSummary().data?.bowlCount ?? 0) > 0;
  const [isSearching, setIsSearching] = useState(false);

  if (isSearching) {
    return (
      <Screen isTab>
        <RecordSearch onClose={() => setIsSearching(false)} />
      </Screen>
    );
  }
  return (
    <Screen isTab>
      <ScreenHeader
        overline={formatDate(today, 'longWeekdayMonthDay')}
        title={t('home.title')}
        action={
          hasRecords && (
            <IconButton
              icon="search"
              label={t('home.search')}
              onPress={() => setIsSearching(true)}
            />
          )
        }
      />
      <HomeLog />
    </Screen>
  );
}
