import { createTaskContext } from "@/lib/task";

/** A TaskContext with no cancellation or progress listener. */
export const task = createTaskContext(() => Promise.resolve());
