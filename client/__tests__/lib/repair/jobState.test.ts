import { getNextJobState, JobStateError } from "@/lib/repair/jobState";

test.each([
  ["draft", "preview", "previewed"],
  ["previewed", "edit", "draft"],
  ["previewed", "write", "writing"],
  ["writing", "succeed", "written"],
  ["writing", "fail", "failed"],
  ["writing", "cancel", "previewed"],
  ["failed", "write", "writing"],
  ["written", "undo", "draft"],
] as const)("%s on %s becomes %s", (state, event, expected) => {
  expect(getNextJobState(state, event)).toBe(expected);
});

test.each([
  ["draft", "write"],
  ["writing", "write"],
  ["writing", "edit"],
  ["written", "write"],
] as const)("%s refuses %s", (state, event) => {
  expect(() => getNextJobState(state, event)).toThrow(JobStateError);
});
