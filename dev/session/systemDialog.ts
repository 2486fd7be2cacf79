import { create } from "zustand";

/** Stands in for a prompt or a screen of the operating system. */
export interface SystemDialog {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
}

export interface PendingDialog extends SystemDialog {
  resolve(isConfirmed: boolean): void;
}

/** The first dialog is on screen. */
export const usePendingDialogs = create<{ dialogs: PendingDialog[] }>(() => ({ dialogs: [] }));

/** Resolves to whether the user confirmed. */
export async function showSystemDialog(dialog: SystemDialog): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolve) => {
    usePendingDialogs.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { ...dialog, resolve }],
    }));
  });
  usePendingDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }));
  return isConfirmed;
}
