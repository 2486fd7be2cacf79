import { t } from "i18next";

import { CodedError, type ErrorDetails } from "@/lib/errors";

import { errors } from "./en/errors";
import { listDataTypes } from "./labels";

type ErrorCode = keyof typeof errors.codes;

function isErrorCode(code: string): code is ErrorCode {
  return code in errors.codes;
}

/** Returns the sentence for an error code, with what `details` add to it. */
export function describeError({ code, details }: { code: string; details: ErrorDetails }): string {
  const { missingPermissions, waypointCount, droppedPointCount } = details;
  const sentences: string[] = [t(`errors.codes.${isErrorCode(code) ? code : "unexpectedError"}`)];
  if (Array.isArray(missingPermissions)) {
    sentences.push(t("errors.missingPermissions", { types: listDataTypes(missingPermissions) }));
  }
  if (droppedPointCount) {
    sentences.push(t("errors.onlyInvalidPoints", { count: Number(droppedPointCount) }));
  } else if (waypointCount) {
    sentences.push(t("errors.onlyWaypoints", { count: Number(waypointCount) }));
  }
  return sentences.join(" ");
}

/** Never returns a technical message. */
export function getErrorMessage(error: unknown): string {
  return describeError(
    error instanceof CodedError ? error : { code: "unexpectedError", details: {} },
  );
}
