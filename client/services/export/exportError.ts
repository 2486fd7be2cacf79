import { CodedError } from "@/lib/errors";

export type ExportErrorCode =
  /** There is no point to export. */
  | "noRouteToExport"
  /** Every point lies within `hiddenDistanceM` of the start or the finish. */
  | "routeFullyHidden";

export class ExportError extends CodedError<ExportErrorCode> {}
