// The system's alert dialogs.

export interface DialogChoice<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  /** At most two, since Android shows three buttons including the cancel button. */
  choices: DialogChoice<Value>[];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to the chosen value, or to null if the user cancels. */
  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
}
