import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CALL_FIELDS, CALL_LEVELS, NOODLE_AMOUNTS, VARIANCES } from '../../domain/bowlRecord';
import type { RejectedRow } from '../../domain/csv/contentCollector';
import { AppText } from '../ui/AppText';
import { abbreviateText } from './abbreviateText';

function listChoiceLabels({ column }: RejectedRow, t: TFunction): string[] {
  if (column === 'noodleAmount') return NOODLE_AMOUNTS.map((value) => t(`bowl.${column}.${value}`));
  if (column === 'variance') return VARIANCES.map((value) => t(`bowl.${column}.${value}`));
  if (CALL_FIELDS.some((field) => field === column)) {
    return CALL_LEVELS.map((level) => t(`bowl.callLevel.${level}`));
  }
  return [t('bowl.yes'), t('bowl.no')];
}

function describeCause(row: RejectedRow, t: TFunction): string {
  return row.code === 'choiceInvalid'
    ? t('csv.errors.row.choiceInvalid', { choices: listChoiceLabels(row, t).join(' / ') })
    : t(`csv.errors.row.${row.code}`);
}

export function RejectedRowCard({ row }: { row: RejectedRow }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, cell } = row;
  return (
    <View accessible className="gap-1 rounded-item bg-card px-4 py-3">
      <View className="flex-row gap-3">
        <AppText weight="semibold" color="error">
          {t('csv.preview.rowNumber', { rowNumber })}
        </AppText>
        {cell && (
          <AppText weight="semibold" className="flex-1">
            {`${cell.header}: ${abbreviateText(cell.text)}`}
          </AppText>
        )}
      </View>
      <AppText color="secondary">{describeCause(row, t)}</AppText>
    </View>
  );
}
