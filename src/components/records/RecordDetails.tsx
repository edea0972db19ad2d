import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { BowlRecord } from '../../domain/bowlRecord';
import { useShareSignboard } from '../../hooks/useShareSignboard';
import { useToast } from '../../hooks/useToast';
import { SCREEN_PADDING } from '../../theme/tokens';
import { PublishButton } from '../publishing/PublishButton';
import { PublishStatusNotice } from '../publishing/PublishStatusNotice';
import { Signboard } from '../signboard/Signboard';
import { SignboardCaption } from '../signboard/SignboardCaption';
import { SignboardImage } from '../signboard/SignboardImage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { OrderCards } from './OrderCards';
import { PhotoGrid } from './PhotoGrid';
import { RatingsCard } from './RatingsCard';
import { RecordHeading } from './RecordHeading';

const MAX_SIGNBOARD_HEIGHT_DP = 320;
/** Leaves the actions and the publish state visible on a short phone. */
const SIGNBOARD_WINDOW_HEIGHT_FRACTION = 0.35;

export function RecordDetails({ record }: { record: BowlRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { width, height } = useWindowDimensions();
  const imageRef = useRef<View>(null);
  const shareMutation = useShareSignboard();

  function shareSignboard(): void {
    if (!imageRef.current) return;
    shareMutation.mutate(imageRef.current, {
      onError: () => showToast(t('record.shareFailed'), 'error'),
    });
  }

  return (
    <View className="flex-1 overflow-hidden">
      {/* Mounted beside the screen, because only a laid-out view can be captured. */}
      <View aria-hidden className="absolute right-full">
        <SignboardImage ref={imageRef} record={record} />
      </View>
      {/* A tap in the first-publish dialog passes through this view while the keyboard is open. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-6">
        <RecordHeading record={record} />
        <Signboard
          order={record}
          width={width - 2 * SCREEN_PADDING}
          height={Math.min(MAX_SIGNBOARD_HEIGHT_DP, height * SIGNBOARD_WINDOW_HEIGHT_FRACTION)}
          footer={<SignboardCaption order={record} />}
        />
        <View className="flex-row flex-wrap gap-2">
          <PublishButton record={record} />
          <Button
            label={t('record.shareSignboard')}
            icon="ios-share"
            variant="secondary"
            isBusy={shareMutation.isPending}
            onPress={shareSignboard}
            className="grow"
          />
        </View>
        <PublishStatusNotice record={record} />
        {record.photos.length > 0 && <PhotoGrid photos={record.photos} />}
        {record.note !== '' && (
          <Card title={t('bowl.fields.note')}>
            <AppText selectable>{record.note}</AppText>
          </Card>
        )}
        <RatingsCard record={record} />
        <OrderCards record={record} />
        <Button
          label={t('record.logAgain')}
          icon="replay"
          variant="secondary"
          onPress={() => navigation.navigate('LogEditor', { sourceRecordId: record.id })}
        />
      </ScrollView>
    </View>
  );
}
