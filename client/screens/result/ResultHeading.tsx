import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RADIUS, SPACING } from "@/constants/layout";
import { applyOpacity } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import { useFormatter } from "@/hooks/useFormatter";
import { joinCaption } from "@/locales/formatter";
import { getSportName } from "@/locales/labels";
import type { RepairJob } from "@/services/repair/model";

export function ResultHeading({ job, title }: { job: RepairJob; title: string }): ReactElement {
  const palette = usePalette();
  const { formatDateTime } = useFormatter();
  const color = job.error ? "danger" : "success";
  const startMs = job.resultSummary?.startMs ?? job.subject?.startMs;
  return (
    <View style={styles.heading}>
      <Animated.View
        entering={ZoomIn.duration(220)}
        style={[styles.emblem, { backgroundColor: applyOpacity(palette[color], 0.16) }]}
      >
        <Icon name={job.error ? "x" : "check"} size={26} color={color} />
      </Animated.View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {joinCaption(
          job.subject && getSportName(job.subject),
          !!startMs && formatDateTime(startMs),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: SPACING.xs },
  emblem: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
