import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";
import { GAP_PROPS, RouteStroke, StartMarker } from "./shapes";

export function NoRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.container}>
      <Svg width={132} height={48}>
        <RouteStroke
          d="M12 34C34 34 34 10 54 12S72 40 92 36 108 16 126 14"
          tone="textTertiary"
          {...GAP_PROPS}
        />
        <StartMarker x={12} y={34} />
      </Svg>
      <AppText variant="bodyStrong">{t("drawing.route.none")}</AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t("drawing.route.noneMessage")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.xs, padding: SPACING.lg },
});
