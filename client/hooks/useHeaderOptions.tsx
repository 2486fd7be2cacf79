import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

import { IconButton } from "@/components/controls/IconButton";
import type { IconName } from "@/components/Icon";

export function useHeaderTitle(title: string): void {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

/** Shows a button on the right of the header, or none while `onPress` is null. */
export function useHeaderButton(icon: IconName, label: string, onPress: (() => void) | null): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: onPress
        ? () => <IconButton icon={icon} label={label} onPress={onPress} />
        : undefined,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, icon, label, onPress]);
}
