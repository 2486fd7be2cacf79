import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { SPACING } from "@/constants/layout";
import type { RouteGeometry } from "@/lib/drawing/routeGeometry";

import { AppText } from "../AppText";
import { FinishMarker, GapMarker, RouteStroke, SpikeMarker, StartMarker } from "./shapes";

const SYMBOL_SIZE = 18;
const CENTER = { x: SYMBOL_SIZE / 2, y: SYMBOL_SIZE / 2 };

const SYMBOLS = {
  start: <StartMarker {...CENTER} />,
  finish: <FinishMarker {...CENTER} />,
  gap: <GapMarker {...CENTER} />,
  spike: <SpikeMarker {...CENTER} />,
  filled: <RouteStroke d="M3 9H15" tone="fileSource" strokeWidth={4} />,
};

/** Names the symbols that `geometry` contains. */
export const RouteLegend = memo(function RouteLegend({
  geometry,
}: {
  geometry: RouteGeometry;
}): ReactElement {
  const { t } = useTranslation();
  const names: (keyof typeof SYMBOLS)[] = ["start", "finish"];
  if (geometry.breaks.some(({ kind }) => kind === "problemGap")) names.push("gap");
  if (geometry.spikeLines.length > 0) names.push("spike");
  if (geometry.filledRanges.length > 0) names.push("filled");
  return (
    <View aria-hidden style={styles.legend}>
      {names.map((name) => (
        <View key={name} style={styles.entry}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            {SYMBOLS[name]}
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {t(`drawing.route.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
