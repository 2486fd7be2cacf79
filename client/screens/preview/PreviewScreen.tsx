import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Timelines } from "@/components/charts/Timelines";
import { Button } from "@/components/controls/Button";
import { PendingScreen } from "@/components/feedback/PendingScreen";
import { MenuSheet, type MenuItem } from "@/components/surface/MenuSheet";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { Subtitle } from "@/components/surface/Subtitle";
import { useServices } from "@/context/ServicesContext";
import { useRepairJob } from "@/hooks/jobQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { useHeaderButton } from "@/hooks/useHeaderOptions";
import { useSaveRepairJob } from "@/hooks/useSaveRepairJob";
import { useTaskQuery } from "@/hooks/useTaskQuery";
import { useWriteRepairJob } from "@/hooks/useWriteRepairJob";
import type { RepairOptions } from "@/lib/repair/types";
import { joinCaption } from "@/locales/formatter";
import { getJobTitle } from "@/locales/labels";
import type { ScreenProps } from "@/navigation/types";
import { previewRepairJob } from "@/services/repair/previewRepairJob";

import { DeleteDraftSheet } from "../repairs/DeleteDraftSheet";
import { ChangeTable } from "./ChangeTable";
import { PreviewNotices } from "./PreviewNotices";
import { RouteComparison } from "./RouteComparison";

export function PreviewScreen({ route, navigation }: ScreenProps<"Preview">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDateTime } = useFormatter();
  const queryClient = useQueryClient();
  const { jobId } = route.params;
  const job = useRepairJob(jobId).data;
  const previewQuery = useTaskQuery({
    // Never refreshed in the background: the write is checked against the plan that was shown.
    queryKey: ["preview", jobId],
    gcTime: 0,
    async runOperation(options) {
      const result = await previewRepairJob(services, jobId, options);
      void queryClient.invalidateQueries({ queryKey: ["jobs"] });
      return result;
    },
  });
  const saving = useSaveRepairJob(jobId);
  const { startWrite, progressSheet } = useWriteRepairJob(jobId, ({ state }) => {
    if (state === "previewed") return;
    navigation.popToTop();
    navigation.navigate("Result", { jobId });
  });
  const [sheetName, setSheetName] = useState<"menu" | "delete" | null>(null);
  const closeSheet = (): void => setSheetName(null);
  useHeaderButton(
    "more-horizontal",
    t("common.moreActions"),
    useCallback(() => setSheetName("menu"), []),
  );

  const editSetup = (): void => navigation.popTo("RepairSetup", { jobId });
  const menuItems: MenuItem[] = [
    { icon: "sliders", title: t("preview.edit"), onSelect: editSetup },
    {
      icon: "trash-2",
      title: t("repairs.delete"),
      isDestructive: true,
      onSelect: () => setSheetName("delete"),
    },
  ];
  const sheets = job && (
    <>
      {sheetName === "menu" && (
        <MenuSheet title={getJobTitle(job)} items={menuItems} onDismiss={closeSheet} />
      )}
      {sheetName === "delete" && (
        <DeleteDraftSheet job={job} onDismiss={closeSheet} onDeleted={navigation.popToTop} />
      )}
    </>
  );

  const preview = previewQuery.error ? undefined : previewQuery.data;
  if (!preview) {
    return (
      <>
        <PendingScreen
          queries={[previewQuery]}
          errorTitle={t("preview.errorTitle")}
          layout="route"
          progress={previewQuery.progress}
        />
        {sheets}
      </>
    );
  }

  const { plan } = preview;
  const startMs = (plan.timelines.workout ?? plan.timelines.file)?.startMs;
  const changeOptions = (changes: Partial<RepairOptions>): void =>
    saving.mutate(
      { ...preview.job, options: { ...preview.job.options, ...changes } },
      { onSuccess: () => void previewQuery.refetch() },
    );
  const isBlocked = plan.status === "blocked" || preview.hasReplacement;
  return (
    <ScrollScreen
      footer={
        <>
          {isBlocked && (
            <Button variant="accent" icon="sliders" label={t("preview.edit")} onPress={editSetup} />
          )}
          <Button
            variant={isBlocked ? "secondary" : "accent"}
            icon="heart"
            label={t("preview.write")}
            isDisabled={isBlocked}
            isBusy={saving.isPending || previewQuery.isFetching}
            onPress={startWrite}
          />
        </>
      }
    >
      <Subtitle
        text={joinCaption(
          t(`modes.${preview.job.options.mode}.title`),
          !!startMs && formatDateTime(startMs),
        )}
      />
      <PreviewNotices preview={preview} onChangeOptions={changeOptions} />
      {plan.status === "ready" && (
        <RouteComparison plan={plan} recording={preview.sources.recording} />
      )}
      {plan.timelines.file && plan.timelines.workout && <Timelines timelines={plan.timelines} />}
      {plan.status === "ready" && <ChangeTable plan={plan} />}
      {progressSheet}
      {sheets}
    </ScrollScreen>
  );
}
