import { useIsFocused, useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { PendingScreen } from "@/components/feedback/PendingScreen";
import { StateMessage } from "@/components/feedback/StateMessage";
import { FileRow } from "@/components/rows/FileRow";
import { ListScreen } from "@/components/surface/ListScreen";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { useStartImport } from "@/context/ImportContext";
import { useFiles } from "@/hooks/fileQueries";
import { useHeaderButton } from "@/hooks/useHeaderOptions";
import type { StoredFile } from "@/services/files/model";

import { DeleteFileSheet } from "./DeleteFileSheet";
import { DraftCard } from "./DraftCard";

interface FileListRowProps {
  file: StoredFile;
  onDelete: (file: StoredFile) => void;
}

const FileListRow = memo(function FileListRow({ file, onDelete }: FileListRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <FileRow
      file={file}
      onPress={() => navigation.navigate("FileDetail", { fileId: file.id })}
      onDelete={() => onDelete(file)}
    />
  );
});

export function FilesScreen(): ReactElement {
  const { t } = useTranslation();
  const startImport = useStartImport();
  const filesQuery = useFiles(useIsFocused());
  const [fileToDelete, setFileToDelete] = useState<StoredFile | null>(null);
  const files = filesQuery.data;
  useHeaderButton("plus", t("files.import"), files?.length ? startImport : null);

  if (!files)
    return (
      <PendingScreen queries={[filesQuery]} errorTitle={t("files.errorTitle")} layout="list" />
    );
  if (files.length === 0) {
    return (
      <ScrollScreen>
        <StateMessage
          illustration="files"
          title={t("files.emptyTitle")}
          message={t("files.emptyMessage")}
        >
          <Button variant="accent" icon="plus" label={t("files.import")} onPress={startImport} />
        </StateMessage>
      </ScrollScreen>
    );
  }

  const items = files.map((file) => ({
    key: file.id,
    render: () => <FileListRow file={file} onDelete={setFileToDelete} />,
  }));
  return (
    <>
      <ListScreen
        before={<DraftCard />}
        sections={[{ key: "files", title: t("files.count", { count: files.length }), data: items }]}
      />
      {fileToDelete && (
        <DeleteFileSheet file={fileToDelete} onDismiss={() => setFileToDelete(null)} />
      )}
    </>
  );
}
