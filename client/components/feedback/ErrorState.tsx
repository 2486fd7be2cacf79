import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/locales/errorMessages";

import { Button } from "../controls/Button";
import { StateMessage } from "./StateMessage";

export interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage illustration="error" title={title} message={getErrorMessage(error)}>
      <Button variant="accent" icon="refresh-cw" label={t("common.tryAgain")} onPress={onRetry} />
    </StateMessage>
  );
}
