import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "@/components/feedback/PendingScreen";
import { useFile, useFileComputation } from "@/hooks/fileQueries";
import { useEditFile } from "@/hooks/useEditFile";
import { inspectForTrim } from "@/lib/inspection/inspectForTrim";
import type { ScreenProps } from "@/navigation/types";

import { TrimEditor } from "./TrimEditor";

export function TrimScreen({ route, navigation }: ScreenProps<"Trim">): ReactElement {
  const { t } = useTranslation();
  const { fileId } = route.params;
  const fileQuery = useFile(fileId);
  const file = fileQuery.data;
  const inspectionQuery = useFileComputation(file, ["trim"], inspectForTrim);
  const editing = useEditFile(fileId);

  if (!file || !inspectionQuery.data) {
    return (
      <PendingScreen
        queries={[fileQuery, inspectionQuery]}
        errorTitle={t("fileDetail.errorTitle")}
        layout="route"
        progress={inspectionQuery.progress}
      />
    );
  }
  return (
    <>
      <TrimEditor
        inspection={inspectionQuery.data}
        activityType={file.activityType}
        savedRange={file.edits.trim}
        isSaving={editing.isPending}
        onSave={(range) =>
          editing.mutate({ type: "trim", range }, { onSuccess: navigation.goBack })
        }
      />
      {editing.progressSheet}
    </>
  );
}
