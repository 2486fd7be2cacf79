import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import { THUMBNAIL_SIZE } from "@/lib/drawing/thumbnail";

import { Icon, type IconName } from "../Icon";
import { RouteStroke } from "./shapes";

const LINE_WIDTH = 1.75;

interface RouteThumbnailProps {
  /** The result of `buildThumbnail`. */
  path: string | null;
  size?: number;
  /** Shown when `path` is null. */
  icon?: IconName;
}

export const RouteThumbnail = memo(function RouteThumbnail({
  path,
  size = 56,
  icon = "slash",
}: RouteThumbnailProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: palette.surfaceInset }]}
    >
      {path ? (
        <Svg width={size} height={size} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
          <RouteStroke d={path} strokeWidth={(LINE_WIDTH * THUMBNAIL_SIZE) / size} />
        </Svg>
      ) : (
        <Icon name={icon} color="textTertiary" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.thumbnail },
});
