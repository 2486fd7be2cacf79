import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { ChartHeader } from "@/components/charts/ChartHeader";
import { Stepper } from "@/components/controls/Stepper";
import { ValueSlider } from "@/components/controls/ValueSlider";

import type { TrimAxis } from "./trimAxis";

interface TrimSliderProps {
  edge: "start" | "end";
  axis: TrimAxis;
  /** The first or last record that is kept. */
  index: number;
  /** The other edge, which this one cannot pass. */
  limitIndex: number;
  onChange: (index: number) => void;
}

export function TrimSlider({
  edge,
  axis,
  index,
  limitIndex,
  onChange,
}: TrimSliderProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`trim.${edge}`);
  const position = axis.getPosition(index);
  const valueText = axis.formatPosition(position);
  const limit = axis.getPosition(limitIndex);
  return (
    <View>
      <ChartHeader title={label}>
        <AppText variant="measurement">{valueText}</AppText>
      </ChartHeader>
      <Stepper
        decreaseLabel={t("trim.earlier", { label })}
        increaseLabel={t("trim.later", { label })}
        onStep={(direction) => onChange(index + direction)}
      >
        <ValueSlider
          label={label}
          value={position}
          valueText={valueText}
          minimum={0}
          maximum={axis.maximum}
          lowerLimit={edge === "end" ? limit : undefined}
          upperLimit={edge === "start" ? limit : undefined}
          filledSide={edge === "start" ? "end" : "start"}
          onChange={(value) => onChange(axis.findIndex(value))}
        />
      </Stepper>
    </View>
  );
}
