import { createTaskContext } from "@/lib/task";

/** A TaskContext that never yields to the event loop, for generating dev data. */
export const blockingTask = createTaskContext(() => Promise.resolve());
