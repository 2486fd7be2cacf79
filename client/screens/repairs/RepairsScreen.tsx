import { useNavigation } from "@react-navigation/native";
import partition from "lodash/partition";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { PendingScreen } from "@/components/feedback/PendingScreen";
import { StateMessage } from "@/components/feedback/StateMessage";
import { ListScreen, type ListItem } from "@/components/surface/ListScreen";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { useOpenRepairJob, useRepairJobs } from "@/hooks/jobQueries";
import { useHeaderButton } from "@/hooks/useHeaderOptions";
import { isJobEditable, type RepairJob } from "@/services/repair/model";

import { DeleteDraftSheet } from "./DeleteDraftSheet";
import { JobRow } from "./JobRow";

export function RepairsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openJob = useOpenRepairJob();
  const jobsQuery = useRepairJobs();
  const jobs = jobsQuery.data;
  const [jobToDelete, setJobToDelete] = useState<RepairJob | null>(null);
  const startRepair = useCallback(() => navigation.navigate("RepairSetup", {}), [navigation]);
  useHeaderButton("plus", t("repairs.start"), jobs?.length ? startRepair : null);

  if (!jobs)
    return (
      <PendingScreen queries={[jobsQuery]} errorTitle={t("repairs.errorTitle")} layout="list" />
    );
  if (jobs.length === 0) {
    return (
      <ScrollScreen>
        <StateMessage
          illustration="repairs"
          title={t("repairs.emptyTitle")}
          message={t("repairs.emptyMessage")}
        >
          <Button variant="accent" icon="tool" label={t("repairs.start")} onPress={startRepair} />
        </StateMessage>
      </ScrollScreen>
    );
  }

  const createItem = (job: RepairJob): ListItem => ({
    key: job.id,
    render: () => (
      <JobRow
        job={job}
        onPress={() => openJob(job)}
        onDelete={isJobEditable(job) ? () => setJobToDelete(job) : undefined}
      />
    ),
  });
  const [drafts, history] = partition(jobs, isJobEditable);
  const sections = [
    { key: "drafts", title: t("repairs.drafts"), data: drafts.map(createItem) },
    { key: "history", title: t("repairs.history"), data: history.map(createItem) },
  ];
  return (
    <>
      <ListScreen sections={sections.filter((section) => section.data.length > 0)} />
      {jobToDelete && <DeleteDraftSheet job={jobToDelete} onDismiss={() => setJobToDelete(null)} />}
    </>
  );
}
