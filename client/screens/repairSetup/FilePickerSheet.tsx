import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { FileRow } from "@/components/rows/FileRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Sheet } from "@/components/surface/Sheet";
import { useStartImport } from "@/context/ImportContext";
import { useFiles } from "@/hooks/fileQueries";
import type { TimeRange } from "@/lib/ranges";
import { rankFiles } from "@/services/repair/findCounterpart";

const PAGE_ROW_COUNT = 15;

interface FilePickerSheetProps {
  /** The workout's time, which orders the files. */
  range: TimeRange | null;
  onSelect: (fileId: string) => void;
  onDismiss: () => void;
}

export function FilePickerSheet({
  range,
  onSelect,
  onDismiss,
}: FilePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const startImport = useStartImport();
  const matches = rankFiles(useFiles().data ?? [], range);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const hasMatch = matches.some(({ isMatch }) => isMatch);

  return (
    <Sheet
      title={t("setup.choose.file")}
      message={
        matches.length === 0
          ? t("setup.noFiles")
          : range && !hasMatch
            ? t("setup.noMatchingFile")
            : undefined
      }
      onDismiss={onDismiss}
      actions={
        <Button
          variant={hasMatch ? "secondary" : "accent"}
          icon="plus"
          label={t("files.import")}
          onPress={() => startImport(onSelect)}
        />
      }
    >
      {matches.length > 0 && (
        <RowGroup>
          {matches.slice(0, rowCount).map(({ candidate: file, isMatch }) => (
            <FileRow
              key={file.id}
              file={file}
              onPress={() => onSelect(file.id)}
              {...(isMatch && { badge: { label: t("setup.sameTime"), color: "success" } })}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > rowCount && (
        <Button
          icon="chevron-down"
          label={t("workouts.showMore")}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Sheet>
  );
}
