import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import type { FileSource } from "@/services/files/fileAccess";
import type { TestServices } from "./createTestServices";
import { launchApp } from "./launchApp";

type Name = string | RegExp;

/** Runs `event` and the work that it starts, including the query cache's notifications. */
function dispatchEvent(event: () => void): Promise<void> {
  return act(async () => {
    event();
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function pressControl(role: "button" | "radio" | "switch", name: Name): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await dispatchEvent(() => fireEvent.press(control));
}

/** Presses each button in turn, once it is visible and enabled. */
export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl("button", name);
}

export function selectOption(name: Name): Promise<void> {
  return pressControl("radio", name);
}

export function toggleSwitch(name: Name): Promise<void> {
  return pressControl("switch", name);
}

export async function replaceText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await dispatchEvent(() => fireEvent.changeText(input, text));
}

/** `position` counts from the slider's minimum. */
export async function moveSlider(label: string, position: number): Promise<void> {
  const slider = await screen.findByLabelText(label);
  await dispatchEvent(() => fireEvent(slider, "valueChange", position));
}

/** Uses the row's screen reader action, which is the equivalent of a swipe. */
export async function requestRowDeletion(name: Name): Promise<void> {
  const row = await screen.findByRole("button", { name });
  await dispatchEvent(() =>
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } }),
  );
}

export async function importSources(
  services: TestServices,
  ...sources: FileSource[]
): Promise<void> {
  services.fileAccess.queuePickedFiles(...sources);
  await pressButtons("Import");
}

export async function launchOnTab(tabName: string, services: TestServices): Promise<void> {
  await launchApp(services);
  await pressButtons(tabName);
}

/** Launches the app and opens Preview for the most recent draft. */
export async function launchDraftPreview(services: TestServices): Promise<void> {
  await launchApp(services);
  await pressButtons("Continue repair");
  await screen.findByRole("button", { name: /^Write to Health/ });
}

/** Sends the app to the background and back. React Native's preset mocks AppState. */
export async function returnToForeground(): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  for (const state of ["background", "active"] as const) {
    await dispatchEvent(() => listeners.forEach((listener) => listener(state)));
  }
}

export async function expectText(text: Name): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectLabel(label: Name): Promise<void> {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

/** Also passes if `text` has not appeared yet, so call it after a positive assertion. */
export function expectNoText(text: Name): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

/** Simulates "Open in Routemend" while the app is running. */
export function openFromAnotherApp(services: TestServices, source: FileSource): Promise<void> {
  return dispatchEvent(() => services.fileAccess.openFile(source));
}
