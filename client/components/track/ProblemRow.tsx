import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/useFormatter";
import type { Problem, ProblemKind } from "@/lib/track/types";

import { Button } from "../controls/Button";
import type { IconName } from "../Icon";
import { ListRow } from "../surface/ListRow";

const PROBLEM_ICONS: Record<ProblemKind, IconName> = {
  spike: "zap",
  signalLoss: "more-horizontal",
  jump: "shuffle",
  missingTimes: "clock",
  backwardsTime: "rotate-ccw",
  overlappingSegments: "layers",
  missingStart: "log-in",
  missingEnd: "log-out",
};

/** A button that fixes the problem in place, or a sentence that says how to fix it. */
export type ProblemFix = { label: string; onPress: () => void } | string;

interface ProblemRowProps {
  problem: Problem;
  fix: ProblemFix;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProblemRow({ problem, fix, isSelected, onSelect }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatElapsedTime, formatDistance, formatDuration } = useFormatter();
  const { kind, elapsedSec } = problem;
  const values = {
    count: problem.count,
    duration: formatDuration(problem.seconds ?? 0),
    distance: formatDistance(problem.meters ?? 0).text,
    segmentNumber: (problem.segmentIndex ?? 0) + 1,
  };
  const name = t(`problems.${kind}.name`);
  const isAtOneMoment = kind === "spike" || kind === "signalLoss" || kind === "jump";
  const title =
    isAtOneMoment && elapsedSec !== null
      ? t("track.nameAtTime", { name, time: formatElapsedTime(elapsedSec) })
      : name;
  const effect = t(`problems.${kind}.effect`, values);
  const hasButton = typeof fix !== "string";

  return (
    <ListRow
      icon={PROBLEM_ICONS[kind]}
      iconColor={kind === "spike" ? "danger" : "warning"}
      title={title}
      description={hasButton ? effect : `${effect}\n${fix}`}
      isSelected={isSelected}
      onPress={onSelect}
      trailing={
        hasButton && <Button isCompact accessibilityLabel={`${fix.label}: ${title}`} {...fix} />
      }
    />
  );
}
