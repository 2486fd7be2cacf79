import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCancellableMutation } from "@/hooks/useCancellableMutation";
import { useFormatter } from "@/hooks/useFormatter";
import { CancellationError } from "@/lib/errors";
import { getErrorMessage } from "@/locales/errorMessages";
import type { ExportOptions } from "@/services/export/prepareRoute";

import { AppText } from "../AppText";
import { Button } from "../controls/Button";
import { PillGroup } from "../controls/PillGroup";
import { Notice } from "../feedback/Notice";
import { ProgressSheet } from "../feedback/ProgressSheet";
import { Section } from "../surface/Section";
import { Sheet } from "../surface/Sheet";

const HIDDEN_DISTANCES_M = [0, 200, 500, 1000];

interface ExportSheetProps<Result> {
  title: string;
  message: string;
  runExport: (options: ExportOptions) => Promise<Result>;
  /** Defaults to `onDismiss`. */
  onExported?: (result: Result) => void;
  onDismiss: () => void;
}

/** Options, progress and errors of an export. `children` are further options. */
export function ExportSheet<Result>({
  title,
  message,
  runExport,
  onDismiss,
  onExported = onDismiss,
  children,
}: PropsWithChildren<ExportSheetProps<Result>>): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const [hiddenDistanceM, setHiddenDistanceM] = useState(0);
  const exporting = useCancellableMutation(
    (_: void, options) => runExport({ ...options, hiddenDistanceM }),
    { meta: { isErrorHandled: true }, onSuccess: (result) => onExported(result) },
  );

  if (exporting.isPending) {
    return (
      <ProgressSheet
        title={title}
        label={t("exporting.progress")}
        fraction={exporting.progress}
        onCancel={exporting.cancel}
      />
    );
  }
  const hasFailed = exporting.isError && !(exporting.error instanceof CancellationError);
  return (
    <Sheet
      title={title}
      message={message}
      onDismiss={onDismiss}
      actions={
        <Button
          variant="accent"
          icon="share"
          label={t("exporting.confirm")}
          onPress={() => exporting.mutate()}
        />
      }
    >
      {hasFailed && (
        <Notice
          tone="danger"
          title={t("exporting.failed")}
          message={getErrorMessage(exporting.error)}
        />
      )}
      {children}
      <Section title={t("exporting.hideEnds")}>
        <PillGroup
          isStretched
          label={t("exporting.hideEnds")}
          options={HIDDEN_DISTANCES_M.map((value) => ({
            value,
            label: value === 0 ? t("exporting.hideNothing") : formatLength(value).text,
          }))}
          value={hiddenDistanceM}
          onChange={setHiddenDistanceM}
        />
        <AppText variant="caption" color="textSecondary">
          {t("exporting.hideEndsHint")}
        </AppText>
      </Section>
    </Sheet>
  );
}
