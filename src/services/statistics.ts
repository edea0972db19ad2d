import { listVarianceGroups } from '../db/recordTotals';
import { tallyWeekdayVariance, type WeekdayVariance } from '../domain/weekdayVariance';
import type { ServiceContext } from './serviceContext';

export async function loadWeekdayVariance(
  { database }: ServiceContext,
  shopId: string,
): Promise<WeekdayVariance[]> {
  return tallyWeekdayVariance(await listVarianceGroups(database, shopId));
}
