// Keeps the app's content out of system backups and the app switcher.

export interface Privacy {
  /** Excludes the documents directory from cloud backup. Call it at every launch. */
  excludeFromBackup(): void;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
  /** Closes native alerts, date dialogs and share sheets, which display above the app's views. */
  dismissSystemDialogs(): Promise<void>;
}
