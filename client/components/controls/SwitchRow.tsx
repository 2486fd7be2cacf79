import type { ReactElement } from "react";
import { Switch } from "react-native";

import { LIGHT_PALETTE } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

import type { IconName } from "../Icon";
import { ListRow } from "../surface/ListRow";

interface SwitchRowProps {
  title: string;
  description: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  title,
  description,
  icon,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      icon={icon}
      title={title}
      description={description}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={LIGHT_PALETTE.surfaceTop}
          trackColor={{ false: palette.textTertiary, true: palette.success }}
        />
      }
    />
  );
}
