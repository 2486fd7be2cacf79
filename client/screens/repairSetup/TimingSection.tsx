import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/controls/SwitchRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Section } from "@/components/surface/Section";
import { useFormatter } from "@/hooks/useFormatter";
import { shiftTimeRange } from "@/lib/ranges";
import { doesModeNeedFile, doesModeNeedWorkout } from "@/lib/repair/options";
import { getFileOverrunSec } from "@/lib/repair/overlap";
import { findTimeZoneShift } from "@/lib/repair/timeZoneShift";
import type { RepairOptions } from "@/lib/repair/types";

import { OffsetEditor } from "./OffsetEditor";
import type { LoadedSources } from "./useRepairSetup";

interface TimingSectionProps {
  loaded: LoadedSources;
  options: RepairOptions;
  onChange: (options: Partial<RepairOptions>) => void;
}

/** Renders nothing unless the mode uses a file with times. */
export function TimingSection({
  loaded,
  options,
  onChange,
}: TimingSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatShift } = useFormatter();
  const { fileRange } = loaded.assessment;
  if (!fileRange || !doesModeNeedFile(options.mode)) return null;

  const { offsetSec, timeZoneShiftSec, shouldExtendToFile } = options;
  const workout = doesModeNeedWorkout(options.mode) ? loaded.sources.recording?.workout : undefined;
  const offeredShiftSec = timeZoneShiftSec || (workout && findTimeZoneShift(fileRange, workout));
  const overrunSec = workout
    ? getFileOverrunSec(shiftTimeRange(fileRange, offsetSec + timeZoneShiftSec), workout)
    : 0;

  return (
    <Section title={t("setup.timing")}>
      <RowGroup>
        {!!offeredShiftSec && (
          <SwitchRow
            icon="globe"
            title={t("setup.timeZone.title")}
            description={t("setup.timeZone.description", { shift: formatShift(offeredShiftSec) })}
            isOn={timeZoneShiftSec !== 0}
            onChange={(isOn) =>
              onChange({ timeZoneShiftSec: isOn ? offeredShiftSec : 0, offsetSec: 0 })
            }
          />
        )}
        <OffsetEditor
          key={timeZoneShiftSec}
          sources={loaded.sources}
          fileRange={shiftTimeRange(fileRange, timeZoneShiftSec)}
          workoutRange={workout}
          options={options}
          onChange={(newOffsetSec) => onChange({ offsetSec: newOffsetSec })}
        />
        {(overrunSec > 0 || shouldExtendToFile) && (
          <SwitchRow
            icon="battery"
            title={t("setup.extend.title")}
            description={
              overrunSec > 0
                ? t("setup.extend.overrun", { duration: formatDuration(overrunSec) })
                : t("setup.extend.description")
            }
            isOn={shouldExtendToFile}
            onChange={(isOn) => onChange({ shouldExtendToFile: isOn })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
