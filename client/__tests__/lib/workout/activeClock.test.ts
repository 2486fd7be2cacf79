import { createActiveClock } from "@/lib/workout/activeClock";

const clock = createActiveClock({
  startMs: 100,
  endMs: 200,
  pauses: [{ startMs: 120, endMs: 150 }],
});

test("active time stands still during a pause and outside the bounds", () => {
  expect([0, 110, 120, 135, 150, 160, 300].map(clock.toActiveMs)).toEqual([
    0, 10, 20, 20, 20, 30, 70,
  ]);
});

test("active time does not depend on the order of the calls", () => {
  expect([160, 110, 0, 150, 149].map(clock.toActiveMs)).toEqual([30, 10, 0, 20, 20]);
});

test("toTimeMs skips the pause", () => {
  expect([10, 20, 30].map(clock.toTimeMs)).toEqual([110, 150, 160]);
});

test("the edges of a pause are active", () => {
  expect([99, 120, 121, 150, 201].map(clock.isActive)).toEqual([false, true, false, true, false]);
});
