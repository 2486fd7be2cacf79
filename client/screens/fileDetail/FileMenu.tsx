import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet, type MenuItem } from "@/components/surface/MenuSheet";
import { ExportSheet } from "@/components/track/ExportSheet";
import { useServices } from "@/context/ServicesContext";
import { useHeaderButton } from "@/hooks/useHeaderOptions";
import { exportFile } from "@/services/export/exportRoute";
import type { StoredFile } from "@/services/files/model";

import { DeleteFileSheet } from "../files/DeleteFileSheet";
import { ActivityTypeSheet } from "./ActivityTypeSheet";
import { RenameSheet } from "./RenameSheet";

type SheetName = "menu" | "rename" | "activityType" | "export" | "delete";

/** The header's menu button and the sheets that it leads to. */
export function FileMenu({ file }: { file: StoredFile }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const openMenu = useCallback(() => setSheetName("menu"), []);
  const closeSheet = (): void => setSheetName(null);
  useHeaderButton("more-horizontal", t("common.moreActions"), openMenu);

  const items: MenuItem[] = [
    { icon: "edit-2", title: t("fileDetail.rename"), onSelect: () => setSheetName("rename") },
    {
      icon: "tag",
      title: t("fileDetail.activityType"),
      description: t(`activityTypes.${file.activityType}`),
      onSelect: () => setSheetName("activityType"),
    },
    {
      icon: "crop",
      title: t("fileDetail.trim"),
      onSelect: () => navigation.navigate("Trim", { fileId: file.id }),
    },
    { icon: "share", title: t("exporting.fileTitle"), onSelect: () => setSheetName("export") },
    {
      icon: "trash-2",
      title: t("files.delete"),
      isDestructive: true,
      onSelect: () => setSheetName("delete"),
    },
  ];

  switch (sheetName) {
    case "menu":
      return <MenuSheet title={file.name} items={items} onDismiss={closeSheet} />;
    case "rename":
      return <RenameSheet file={file} onDismiss={closeSheet} />;
    case "activityType":
      return <ActivityTypeSheet file={file} onDismiss={closeSheet} />;
    case "export":
      return (
        <ExportSheet
          title={t("exporting.fileTitle")}
          message={t("exporting.fileMessage")}
          runExport={(options) => exportFile(services, file.id, options)}
          onDismiss={closeSheet}
        />
      );
    case "delete":
      return <DeleteFileSheet file={file} onDismiss={closeSheet} onDeleted={navigation.goBack} />;
    case null:
      return null;
  }
}
