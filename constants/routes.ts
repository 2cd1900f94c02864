// The parameters of every route. They are JSON values, so navigation state can be stored.

import type { EventType } from './enums';

export type PaywallReason =
  'collectionLimit' | 'itemLimit' | 'inventoryPdf' | 'provenancePdf' | 'lossPdf' | 'upgrade';

export type ReportRequest =
  | { kind: 'inventory'; collectionId: string }
  | { kind: 'provenance'; itemId: string }
  | {
      kind: 'loss';
      itemIds: string[];
      date: string;
      account: string | null;
      reference: string | null;
    };

export type ItemDetailTab = 'overview' | 'timeline' | 'values';

/** The part of the Item Editor to bring into view when it opens. */
export type ItemEditorTarget = 'photos' | 'serialNumber' | 'receipts';

export type TabParamList = {
  Collections: undefined;
  Reminders: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: { screen: keyof TabParamList } | undefined;

  CollectionDetail: { collectionId: string };
  Search: undefined;
  UpdateValues: { collectionId: string };
  MissingRecords: { collectionId: string };

  ItemDetail: { itemId: string; tab?: ItemDetailTab };
  ItemEditor: {
    collectionId: string;
    /** Absent for a new item. */
    itemId?: string;
    /** The item whose fields prefill a new item. */
    duplicateOfItemId?: string;
    target?: ItemEditorTarget;
  };
  EventEditor: { itemId: string; eventId?: string; type?: EventType };
  ValueEditor: { itemId: string; valueId?: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number };

  ReportPreview: ReportRequest;
  /** `itemIds` preselects items. `lossEventId` reopens the loss that the event records. */
  LossReport: { itemIds?: string[]; lossEventId?: string } | undefined;

  Paywall: { reason: PaywallReason };
  Legal: { document: 'terms' | 'privacy' };

  ReminderEditor: { reminderId?: string; collectionId?: string; itemId?: string } | undefined;

  Export: undefined;
  Import: undefined;
  RestoreChecklist: undefined;
  DeleteAllData: undefined;
  Spreadsheets: undefined;
  SpreadsheetImport: { collectionId?: string } | undefined;
  About: undefined;
};
