import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "@/components/feedback/PendingScreen";
import { useFile, useFileComputation } from "@/hooks/fileQueries";
import { useHeaderTitle } from "@/hooks/useHeaderOptions";
import { inspectTrack } from "@/lib/inspection/inspectTrack";
import type { ScreenProps } from "@/navigation/types";

import { FileContent } from "./FileContent";
import { FileMenu } from "./FileMenu";

export function FileDetailScreen({ route }: ScreenProps<"FileDetail">): ReactElement {
  const { t } = useTranslation();
  const fileQuery = useFile(route.params.fileId);
  const file = fileQuery.data;
  const inspectionQuery = useFileComputation(file, ["inspection"], inspectTrack);
  useHeaderTitle(file?.name ?? "");

  return (
    <>
      {file && inspectionQuery.data ? (
        <FileContent
          file={file}
          inspection={inspectionQuery.data}
          updateProgress={inspectionQuery.isFetching ? inspectionQuery.progress : null}
        />
      ) : (
        <PendingScreen
          queries={[fileQuery, inspectionQuery]}
          errorTitle={t("fileDetail.errorTitle")}
          layout="route"
          progress={inspectionQuery.progress}
        />
      )}
      {file && <FileMenu file={file} />}
    </>
  );
}
