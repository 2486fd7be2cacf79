import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ACTIVITY_TYPES, type ActivityType } from "@/lib/track/model";

import { PillGroup } from "./PillGroup";

interface ActivityTypePillsProps {
  label: string;
  value: ActivityType;
  onChange: (activityType: ActivityType) => void;
}

export function ActivityTypePills(props: ActivityTypePillsProps): ReactElement {
  const { t } = useTranslation();
  const options = ACTIVITY_TYPES.map((value) => ({ value, label: t(`activityTypes.${value}`) }));
  return <PillGroup isStretched options={options} {...props} />;
}
