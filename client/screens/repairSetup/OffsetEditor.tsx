import clamp from "lodash/clamp";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { OverlayChart } from "@/components/charts/OverlayChart";
import { Button } from "@/components/controls/Button";
import { ScalePressable } from "@/components/controls/ScalePressable";
import { Stepper } from "@/components/controls/Stepper";
import { ValueSlider } from "@/components/controls/ValueSlider";
import { Icon } from "@/components/Icon";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useServices } from "@/context/ServicesContext";
import { useCancellableMutation } from "@/hooks/useCancellableMutation";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsSlow } from "@/hooks/useIsSlow";
import { useTaskResult } from "@/hooks/useTaskResult";
import type { TimeRange } from "@/lib/ranges";
import { findAlignment } from "@/lib/repair/alignment";
import { buildAlignmentOverlay } from "@/lib/repair/alignmentOverlay";
import { findBestOverlapOffset } from "@/lib/repair/overlap";
import {
  MAX_OFFSET_SEC,
  type Alignment,
  type RepairOptions,
  type RepairSources,
} from "@/lib/repair/types";
import type { TaskContext } from "@/lib/task";

import { OffsetInputSheet } from "./OffsetInputSheet";

interface OffsetEditorProps {
  sources: RepairSources;
  /** After the time zone shift. */
  fileRange: TimeRange;
  /** Undefined if there is nothing to align with. */
  workoutRange: TimeRange | undefined;
  options: RepairOptions;
  onChange: (offsetSec: number) => void;
}

export function OffsetEditor({
  sources,
  fileRange,
  workoutRange,
  options,
  onChange,
}: OffsetEditorProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatShift } = useFormatter();
  const { offsetSec, timeZoneShiftSec } = options;
  const [isTyping, setIsTyping] = useState(false);
  const [alignment, setAlignment] = useState<Alignment>();
  const evidence = alignment?.evidence ?? null;
  const overlay = useTaskResult(
    useCallback(
      (task: TaskContext) => buildAlignmentOverlay(sources, timeZoneShiftSec, evidence, task),
      [sources, timeZoneShiftSec, evidence],
    ),
  );
  const aligning = useCancellableMutation((_: void, taskOptions) =>
    findAlignment(sources, timeZoneShiftSec, services.createTask(taskOptions)),
  );
  const isAlignmentSlow = useIsSlow(aligning.isPending);
  const label = t("setup.offset.label");
  const offsetText = formatShift(offsetSec);
  const isAligned = alignment?.offsetSec === offsetSec;

  function applyAlignment(result: Alignment): void {
    setAlignment(result);
    onChange(result.offsetSec);
    AccessibilityInfo.announceForAccessibility(
      `${formatShift(result.offsetSec)}. ${t(`setup.evidence.${result.evidence}`)}`,
    );
  }

  return (
    <View style={styles.editor}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{label}</AppText>
        {workoutRange && (
          <Button
            isCompact
            icon="crosshair"
            label={t("setup.offset.autoAlign")}
            isBusy={aligning.isPending}
            onPress={() => aligning.mutate(undefined, { onSuccess: applyAlignment })}
          />
        )}
      </View>
      {isAlignmentSlow && <Button isCompact label={t("common.cancel")} onPress={aligning.cancel} />}
      <Stepper
        decreaseLabel={t("setup.offset.earlier")}
        increaseLabel={t("setup.offset.later")}
        onStep={(direction) =>
          onChange(clamp(offsetSec + direction, -MAX_OFFSET_SEC, MAX_OFFSET_SEC))
        }
      >
        <ScalePressable
          aria-label={t("setup.offset.type", { offset: offsetText })}
          onPress={() => setIsTyping(true)}
          style={styles.value}
        >
          <AppText variant="measurementLarge">{offsetText}</AppText>
          <Icon name="edit-2" size={14} color="textTertiary" />
        </ScalePressable>
      </Stepper>
      <ValueSlider
        label={label}
        value={offsetSec}
        valueText={offsetText}
        minimum={-MAX_OFFSET_SEC}
        maximum={MAX_OFFSET_SEC}
        filledSide="none"
        onChange={onChange}
      />
      {workoutRange && overlay && (
        <OverlayChart first={overlay.file} second={overlay.workout} offsetSec={offsetSec} />
      )}
      <AppText
        variant="caption"
        color={isAligned && evidence !== "overlap" ? "success" : "textSecondary"}
      >
        {isAligned ? t(`setup.evidence.${alignment.evidence}`) : t("setup.offset.hint")}
      </AppText>
      {workoutRange && isAligned && evidence !== "overlap" && (
        <Button
          isCompact
          label={t("setup.offset.useOverlap")}
          onPress={() =>
            applyAlignment({
              offsetSec: findBestOverlapOffset(fileRange, workoutRange),
              evidence: "overlap",
            })
          }
        />
      )}
      {isTyping && (
        <OffsetInputSheet
          offsetSec={offsetSec}
          onChange={onChange}
          onDismiss={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, padding: SPACING.lg },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  value: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: SPACING.sm,
  },
});
