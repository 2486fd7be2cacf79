import { isHiddenFromAccessibility, screen, waitFor } from "@testing-library/react-native";

import { createDefaultOptions } from "@/lib/repair/options";
import { createRepairJob } from "@/services/repair/jobs";
import { createFreshInstall, createOnboardedInstall, launchApp } from "@test/launchApp";
import { buildDropoutTrack, buildSpikedTrack } from "@test/screenFixtures";
import { addWorkout, importTrack } from "@test/serviceFixtures";
import { expectText, pressButtons } from "@test/userActions";

type Element = typeof screen.root;

/** The buttons that lead from Files to each screen or sheet, and a text or label of its content. */
const DESTINATIONS: [name: string, buttons: (string | RegExp)[], text: string | RegExp][] = [
  ["Files", [], "Continue repair"],
  ["GPX Detail", [/^Loop\./], "Remove all spikes"],
  ["the full-screen route", [/^Loop\./, "Show route full screen"], /^Route of/],
  ["Rename", [/^Loop\./, "More actions", "Rename"], "Name"],
  ["Export", [/^Loop\./, "More actions", "Export GPX"], "Hide start and finish"],
  ["Trim", [/^Loop\./, "More actions", "Trim start and end"], "Save trim"],
  ["Segment Detail", [/^Loop\./, /^Segment 1\./], "Pace"],
  ["Workouts", ["Workouts"], "Show older"],
  ["Workout Detail", ["Workouts", /Apple Watch/], "Repair with GPX"],
  ["Repair", ["Repair"], "Drafts"],
  ["Repair Setup", [/^Loop\./, "Use in repair"], "Auto-align"],
  ["Preview", ["Continue repair"], "What will be written"],
  ["Result", ["Continue repair", "Write to Health"], "Remove the original"],
  ["Settings", ["Settings"], "Usage analytics"],
];

/** Native controls, which report their own role. */
const NATIVE_CONTROL_TYPES = ["TextInput", "RNCSlider"];

function isNativeControl({ type }: Element): boolean {
  return NATIVE_CONTROL_TYPES.includes(String(type));
}

function getHostView(element: Element): Element {
  return element.find(({ type }) => typeof type === "string");
}

/** The visible views that react to a press or take input. */
function listControls(): Element[] {
  return screen.root
    .findAll(
      (element) =>
        isNativeControl(element) ||
        (!!element.props.onPress && !!getHostView(element).props.onClick),
    )
    .map(getHostView)
    .filter((view) => !isHiddenFromAccessibility(view));
}

function expectAccessibleControls(): void {
  const controls = listControls().map((control) => ({
    role: isNativeControl(control)
      ? control.type
      : (control.props.role ?? control.props.accessibilityRole),
    label: control.props["aria-label"] ?? control.props.accessibilityLabel,
  }));
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

test("every control of Onboarding has a role and a label", async () => {
  await launchApp(await createFreshInstall());
  await expectText("Connect Health");
  expectAccessibleControls();
});

test.each(DESTINATIONS)("every control of %s has a role and a label", async (_, buttons, text) => {
  const services = await createOnboardedInstall();
  const { id: fileId } = await importTrack(services, buildSpikedTrack());
  const { uuid: targetWorkoutUuid } = await addWorkout(services, { track: buildDropoutTrack() });
  await createRepairJob(services, {
    fileId,
    targetWorkoutUuid,
    options: createDefaultOptions("merge"),
  });
  await launchApp(services);
  await pressButtons(...buttons);
  await waitFor(() =>
    expect([...screen.queryAllByText(text), ...screen.queryAllByLabelText(text)]).not.toEqual([]),
  );
  expectAccessibleControls();
});

test("an open sheet hides the screen below it from screen readers", async () => {
  await launchApp(await createOnboardedInstall());
  await pressButtons("Settings", "Delete all local data");
  await expectText("Delete all local data?");
  expect(screen.queryByRole("switch")).toBeNull();
});
