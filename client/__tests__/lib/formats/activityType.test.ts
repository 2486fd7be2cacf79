import { inferActivityTypeFromName, parseActivityType } from "@/lib/formats/activityType";

describe.each([
  ["run", ["running", "Outdoor run", "trail_running", "VirtualRun", "9"]],
  ["ride", ["cycling", "Biking", "virtual_ride", "EBikeRide", "mountain biking", "1", "17"]],
  ["walk", ["walking", "HIKING", "alpineTour", "4", "10"]],
  ["other", ["Other", "open_water_swimming", "motorcycling", "Rowing", "16"]],
  [null, ["", "Sunday brunch", "narrow path", "117"]],
])("the activity type %s", (expected, texts) => {
  it.each(texts)("is read from %j", (text) => {
    expect(parseActivityType(text)).toBe(expected);
  });
});

it.each([
  ["Running 6/1/24 7:02 am", "run"],
  ["Morning Ride", "ride"],
  ["Bull Run loop", null],
])("infers from the name %j the type %s", (name, expected) => {
  expect(inferActivityTypeFromName(name)).toBe(expected);
});
