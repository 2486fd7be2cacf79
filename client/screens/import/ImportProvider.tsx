import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { playResultHaptic } from "@/components/feedback/haptics";
import { ProgressSheet } from "@/components/feedback/ProgressSheet";
import { ImportContext, type StartImport } from "@/context/ImportContext";
import { useServices } from "@/context/ServicesContext";
import { useCancellableMutation } from "@/hooks/useCancellableMutation";
import type { FileSource } from "@/services/files/fileAccess";
import type { ImportOutcome } from "@/services/importFiles";

import { ImportResultSheet } from "./ImportResultSheet";

type SelectFile = (fileId: string) => void;

interface ImportRequest {
  sources: FileSource[];
  onSelect?: SelectFile;
}

/** Loaded on first use: launch does not need the XML parser and the text decoders. */
function loadImportModule(): typeof import("@/services/importFiles") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@/services/importFiles");
}

/** Imports picked files and files that other apps hand over, above whichever screen is open. */
export function ImportProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [report, setReport] = useState<{ outcomes: ImportOutcome[]; onSelect: SelectFile } | null>(
    null,
  );

  const openFile: SelectFile = (fileId) => navigation.navigate("FileDetail", { fileId });

  const importing = useCancellableMutation(
    ({ sources }: ImportRequest, options) =>
      loadImportModule().importFiles(services, sources, options),
    {
      scope: { id: "import" },
      meta: { invalidates: ["files"] },
      onSuccess(outcomes, { sources, onSelect = openFile }) {
        if (outcomes.length === 0) return;
        const [first] = outcomes;
        playResultHaptic(outcomes.every((outcome) => "result" in outcome));
        if (sources.length === 1 && "result" in first && !first.result.isDuplicate) {
          onSelect(first.result.file.id);
        } else {
          setReport((previous) => ({
            outcomes: [...(previous?.outcomes ?? []), ...outcomes],
            onSelect,
          }));
        }
      },
    },
  );
  const importSources = importing.mutate;

  const queryClient = useQueryClient();
  const { mutate: pickAndImport } = useMutation({
    mutationKey: ["pickFiles"],
    async mutationFn(onSelect?: SelectFile) {
      const sources = await services.fileAccess.pickFiles();
      if (sources.length > 0) importSources({ sources, onSelect });
    },
  });

  const startImport = useCallback<StartImport>(
    (onSelect) => {
      // The system's picker rejects a second request while it is opening.
      if (queryClient.isMutating({ mutationKey: ["pickFiles"] }) === 0) pickAndImport(onSelect);
    },
    [queryClient, pickAndImport],
  );

  useEffect(
    () =>
      services.fileAccess.subscribeToOpenedFiles((source) => importSources({ sources: [source] })),
    [services, importSources],
  );

  const sources = importing.isPending ? importing.variables.sources : [];
  return (
    <ImportContext value={startImport}>
      {children}
      {sources.length > 0 && (
        <ProgressSheet
          title={t("importing.progressTitle", { count: sources.length })}
          label={
            sources[Math.min(sources.length - 1, Math.floor(importing.progress * sources.length))]
              .name
          }
          fraction={importing.progress}
          onCancel={importing.cancel}
        />
      )}
      {report && !importing.isPending && (
        <ImportResultSheet
          outcomes={report.outcomes}
          onDismiss={() => setReport(null)}
          onSelect={(fileId) => {
            setReport(null);
            report.onSelect(fileId);
          }}
          onPickAgain={() => {
            setReport(null);
            startImport(report.onSelect);
          }}
        />
      )}
    </ImportContext>
  );
}
