import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../theme/tokens';
import { PageLayout } from '../page/PageLayout';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

interface TransferProgressProps {
  screenTitle: string;
  title: string;
  /** From 0 to 1. */
  fraction: number;
  /** Lets the user go back, for a task that writes nothing. */
  canLeave?: boolean;
}

/** The step during which a task runs. */
export function TransferProgress({
  screenTitle,
  title,
  fraction,
  canLeave = false,
}: TransferProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={screenTitle} isBusy={!canLeave}>
      <View className="grow justify-center gap-4 px-3 pb-16">
        {/* Shows activity during a native step that reports no progress. */}
        <ActivityIndicator aria-hidden size="large" color={colors.text} />
        <View className="gap-1">
          <AppText aria-hidden variant="screenTitle" font="figure" className="text-center">
            {`${Math.round(fraction * 100)}%`}
          </AppText>
          <AppText role="heading" variant="title" className="text-center">
            {title}
          </AppText>
        </View>
        <ProgressBar label={title} fraction={fraction} />
        <AppText color="secondary" className="text-center">
          {t('settings.transfer.keepOpen')}
        </AppText>
      </View>
    </PageLayout>
  );
}
