import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Sheet } from "@/components/surface/Sheet";
import { useFormatter } from "@/hooks/useFormatter";
import { getErrorMessage } from "@/locales/errorMessages";
import { joinCaption } from "@/locales/formatter";
import type { ImportOutcome } from "@/services/importFiles";

interface ImportResultSheetProps {
  outcomes: ImportOutcome[];
  onSelect: (fileId: string) => void;
  onPickAgain: () => void;
  onDismiss: () => void;
}

export function ImportResultSheet({
  outcomes,
  onSelect,
  onPickAgain,
  onDismiss,
}: ImportResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const results = outcomes.flatMap((outcome) => ("result" in outcome ? [outcome.result] : []));
  const importedCount = results.filter((result) => !result.isDuplicate).length;
  const soleDuplicate = outcomes.length === 1 && results[0]?.isDuplicate ? results[0].file : null;

  function getTitle(): string {
    if (results.length === 0) return t("importing.failedTitle", { count: outcomes.length });
    if (soleDuplicate) return t("importing.duplicateTitle");
    return t("importing.resultTitle", { importedCount, count: outcomes.length });
  }

  return (
    <Sheet
      title={getTitle()}
      message={results.length === 0 ? t("importing.nothingSaved") : undefined}
      onDismiss={onDismiss}
      actions={
        <>
          {results.length === 0 && (
            <Button variant="accent" label={t("importing.pickAgain")} onPress={onPickAgain} />
          )}
          {soleDuplicate && (
            <Button
              variant="accent"
              label={t("importing.useExisting")}
              onPress={() => onSelect(soleDuplicate.id)}
            />
          )}
          <Button label={t("common.done")} onPress={onDismiss} />
        </>
      }
    >
      <RowGroup>
        {outcomes.map((outcome, index) => (
          <OutcomeRow key={index} outcome={outcome} onSelect={onSelect} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function OutcomeRow({
  outcome,
  onSelect,
}: {
  outcome: ImportOutcome;
  onSelect: (fileId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  if ("error" in outcome) {
    return (
      <ListRow
        icon="x-circle"
        iconColor="danger"
        title={outcome.fileName}
        description={getErrorMessage(outcome.error)}
      />
    );
  }

  const { file, isDuplicate } = outcome.result;
  const description = isDuplicate
    ? t("importing.duplicate", { date: formatDate(file.importedAtMs) })
    : joinCaption(
        formatDistance(file.summary.distanceM).text,
        ...file.warnings.map((warning) =>
          t(`importing.warnings.${warning.code}.title`, { ...warning }),
        ),
      );
  return (
    <ListRow
      icon={isDuplicate ? "copy" : "check-circle"}
      iconColor={isDuplicate ? "textSecondary" : "success"}
      title={file.name}
      description={description}
      trailingIcon="chevron-right"
      onPress={() => onSelect(file.id)}
    />
  );
}
