export interface Fault {
  /** Counted from the moment that the fault is set. */
  callIndex: number;
  /** "after": the call takes effect and then reports a failure. */
  timing: "before" | "after";
  /** Every later call fails too, as if the app had been killed. */
  isPermanent?: boolean;
  error?: Error;
}

export type NativeCalls = ReturnType<typeof createNativeCalls>;

/** Records a simulator's asynchronous native calls, and makes a chosen one fail. */
export function createNativeCalls() {
  let fault: Fault | null = null;
  const names: string[] = [];

  async function invokeNativeCall(name: string, call: () => unknown) {
    const callIndex = names.push(name) - 1;
    if (!fault) return call();
    const isLater = fault.isPermanent && callIndex > fault.callIndex;
    if (callIndex !== fault.callIndex && !isLater) return call();
    const { timing, error = new Error(`Injected fault in ${name}.`) } = fault;
    if (timing === "after" && !isLater) await call();
    throw error;
  }

  return {
    names,
    /** Also clears `names`. */
    setFault(nextFault: Fault | null) {
      fault = nextFault;
      names.length = 0;
    },
    intercept<Methods extends Record<string, (...values: never[]) => unknown>>(methods: Methods) {
      const entries = Object.entries(methods).map(([name, method]) => [
        name,
        (...values: never[]) => invokeNativeCall(name, () => method(...values)),
      ]);
      return Object.fromEntries(entries) as Methods;
    },
  };
}

export function requireThat(condition: unknown, createError: () => Error): asserts condition {
  if (!condition) throw createError();
}
