import { CodedError } from "../errors";
import type { RepairJobState } from "./types";

export type RepairJobEvent = "edit" | "preview" | "write" | "succeed" | "fail" | "cancel" | "undo";

const TRANSITIONS: Record<RepairJobState, Partial<Record<RepairJobEvent, RepairJobState>>> = {
  draft: { edit: "draft", preview: "previewed" },
  previewed: { edit: "draft", preview: "previewed", write: "writing" },
  writing: { succeed: "written", fail: "failed", cancel: "previewed" },
  written: { undo: "draft" },
  failed: { edit: "draft", preview: "previewed", write: "writing" },
};

export class JobStateError extends CodedError<"invalidJobState"> {}

/** Throws JobStateError if `event` is not allowed in `state`, such as a second "write". */
export function getNextJobState(state: RepairJobState, event: RepairJobEvent): RepairJobState {
  const nextState = TRANSITIONS[state][event];
  if (!nextState) {
    throw new JobStateError("invalidJobState", `Event "${event}" is invalid in state "${state}".`);
  }
  return nextState;
}
