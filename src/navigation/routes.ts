import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Photo } from '../domain/bowlRecord';

export type TabParamList = {
  Home: undefined;
  Timeline: undefined;
  Map: undefined;
  Lineage: undefined;
  Stats: undefined;
  Settings: undefined;
};

/**
 * At most one property is set. Without any, the editor resumes the stored draft, or starts an
 * empty bowl when there is none.
 */
export interface LogEditorParams {
  /** Edits this record. */
  recordId?: string;
  /** Starts a new bowl at this shop, prefilled from the last bowl there. */
  shopId?: string;
  /** Starts a new bowl with this record's shop, ticket, requests and call. */
  sourceRecordId?: string;
}

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LogEditor: LogEditorParams | undefined;
  RecordDetail: { recordId: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  ShopDetail: { shopId: string };
  DayRecords: { date: string };
  BlockedAuthors: undefined;
  TimelineRules: undefined;
  CsvImport: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation's documented way to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
