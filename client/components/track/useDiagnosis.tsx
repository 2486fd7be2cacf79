import { useMemo, useRef, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";

import { findHarmlessGaps } from "@/lib/inspection/findHarmlessGaps";
import type { IndexRange } from "@/lib/ranges";
import type { Track } from "@/lib/track/model";
import type { Gap, Problem, TrackAnalysis } from "@/lib/track/types";

import { ListRow } from "../surface/ListRow";
import type { ListScreenHandle, ListSection } from "../surface/ListScreen";
import { GapRow } from "./GapRow";
import { ProblemRow, type ProblemFix } from "./ProblemRow";
import { useCollapsibleSection } from "./useCollapsibleSection";

const INITIAL_PROBLEM_COUNT = 5;

interface DiagnosisOptions {
  /** Null for a workout without a route. */
  analysis: (TrackAnalysis & { track: Track }) | null;
  /** The time that "at 27:32" counts from. */
  startMs: number | undefined;
  getFix: (problem: Problem) => ProblemFix;
  problemsAction?: ListSection["action"];
}

interface Diagnosis {
  problemSections: ListSection[];
  gapSections: ListSection[];
  /** The part of the route that the selected row describes. */
  highlightRange: IndexRange | undefined;
  /** For the ListScreen, which scrolls to the route when a row is selected. */
  listRef: RefObject<ListScreenHandle | null>;
}

/** The problem list and gap list that a file and a workout share. */
export function useDiagnosis({
  analysis,
  startMs = NaN,
  getFix,
  problemsAction,
}: DiagnosisOptions): Diagnosis {
  const { t } = useTranslation();
  const listRef = useRef<ListScreenHandle>(null);
  const [selection, setSelection] = useState<{
    row: Problem | Gap;
    range: IndexRange;
    analysis: unknown;
  }>();
  const gaps = useMemo(() => (analysis ? findHarmlessGaps(analysis) : []), [analysis]);
  const problems = analysis?.problems ?? [];
  // An edit replaces the analysis, and the selected row with it.
  const currentSelection = selection?.analysis === analysis ? selection : undefined;

  function toggleRow(row: Problem | Gap, range: IndexRange): void {
    if (currentSelection?.row === row) return setSelection(undefined);
    setSelection({ row, range, analysis });
    listRef.current?.scrollToTop();
  }

  const problemSections = useCollapsibleSection({
    key: "problems",
    title: t("track.problemsFound", { count: problems.length }),
    rows: problems,
    initialRowCount: INITIAL_PROBLEM_COUNT,
    action: problemsAction,
    renderRow: (problem) => (
      <ProblemRow
        problem={problem}
        fix={getFix(problem)}
        isSelected={currentSelection?.row === problem}
        onSelect={() => toggleRow(problem, problem)}
      />
    ),
  });
  const gapSections = useCollapsibleSection({
    key: "gaps",
    title: t("track.otherGaps"),
    rows: gaps,
    initialRowCount: 0,
    renderRow: (gap) => (
      <GapRow
        gap={gap}
        elapsedSec={((analysis?.track.timeMs[gap.fromIndex] ?? NaN) - startMs) / 1000}
        isSelected={currentSelection?.row === gap}
        onSelect={() => toggleRow(gap, { startIndex: gap.fromIndex, endIndex: gap.toIndex + 1 })}
      />
    ),
  });
  const intactSection: ListSection = {
    key: "intact",
    title: t("track.diagnosis"),
    data: [
      {
        key: "intact",
        render: () => (
          <ListRow
            icon="check-circle"
            iconColor="success"
            title={t("track.intactTitle")}
            description={t("track.intactMessage")}
          />
        ),
      },
    ],
  };

  return {
    problemSections: analysis && problems.length === 0 ? [intactSection] : problemSections,
    gapSections,
    highlightRange: currentSelection?.range,
    listRef,
  };
}
