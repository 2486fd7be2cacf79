import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";
import { playSelectionHaptic } from "../feedback/haptics";
import { Icon } from "../Icon";

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** `isSwiped` is true while the row is dragged or open, when it should ignore presses. */
  children: (isSwiped: boolean) => ReactElement;
}

/** Screen readers skip the revealed button; the row offers the same action as a custom action. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      friction={1.5}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={playSelectionHaptic}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={{ backgroundColor: palette.surfaceTop }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={[styles.action, { backgroundColor: palette.danger }]}
        >
          <Icon name="trash-2" color="textInverse" />
          <AppText variant="badge" color="textInverse">
            {t("common.delete")}
          </AppText>
        </Pressable>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 88, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
