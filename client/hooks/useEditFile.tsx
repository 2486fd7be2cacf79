import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressSheet } from "@/components/feedback/ProgressSheet";
import { useServices } from "@/context/ServicesContext";
import { applyEditAction, type EditAction } from "@/lib/inspection/editActions";
import { saveFileEdits } from "@/services/files/editFile";
import { getFile } from "@/services/files/readFiles";

import { useCancellableMutation, type CancellableMutation } from "./useCancellableMutation";
import { useIsSlow } from "./useIsSlow";

type FileEditing = CancellableMutation<unknown, EditAction> & {
  /** Open while a slow edit runs. */
  progressSheet: ReactElement | null;
};

/** Actions run one after another, each on the stored edits, so that quick taps lose none. */
export function useEditFile(fileId: string): FileEditing {
  const { t } = useTranslation();
  const services = useServices();
  const editing = useCancellableMutation<unknown, EditAction>(
    async (action, options) => {
      const { edits } = await getFile(services, fileId);
      return saveFileEdits(services, fileId, applyEditAction(edits, action), options);
    },
    { scope: { id: fileId }, meta: { invalidates: ["files", "jobs"] } },
  );
  const isSlow = useIsSlow(editing.isPending);
  return {
    ...editing,
    progressSheet: isSlow ? (
      <ProgressSheet
        title={t("fileDetail.savingEdit")}
        label={t("fileDetail.updating")}
        fraction={editing.progress}
        onCancel={editing.cancel}
      />
    ) : null,
  };
}
