import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, Text, type ViewStyle } from "react-native";

import type { FakeBehavior } from "../health/fakeBehavior";
import type { DatasetName } from "../samples/datasets";
import { devActions } from "../session/devActions";
import { useScenario, type StoreKind } from "../session/scenario";
import { COLORS } from "./colors";
import { ControlGroup } from "./ControlGroup";

const DATASET_LABELS: Record<DatasetName, string> = {
  samples: "Sample data",
  fresh: "Fresh install",
  large: "Large data",
  edge: "Edge cases",
};

const STORE_LABELS: Record<StoreKind, string> = {
  appleHealth: "Apple Health",
  healthConnect: "Health Connect",
  installRequired: "Install required",
  none: "None",
};

const BEHAVIOR_LABELS: Record<FakeBehavior, string> = {
  normal: "Normal",
  empty: "Empty",
  delay: "Delay",
  throw: "Throw",
  throwOnWrite: "Throw on write",
  denyRead: "Deny read",
  denyWrite: "Deny write",
  denyPartial: "Deny some types",
};

const WORKOUT_LABELS = { withRoute: "With its route", withoutRoute: "Without a route" };

const COMMAND_LABELS = {
  openFile: "Open a file in Routemend",
  removeOriginals: "Remove originals of repairs",
  hideControl: "Hide this control",
};

export function ControlPanel({ style }: { style: ViewStyle }): ReactElement {
  const { data, store, health } = useScenario();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportOutcome(action: Promise<void>): void {
    setErrorMessage(null);
    action.catch((error) => setErrorMessage(String(error)));
  }

  return (
    <ScrollView style={style} contentContainerStyle={styles.content}>
      <Text style={styles.title}>Dev control</Text>
      {errorMessage && <Text style={styles.error}>{errorMessage}</Text>}
      <ControlGroup
        title="Erase everything and start with"
        labels={DATASET_LABELS}
        selectedValue={data}
        onSelect={(name) => reportOutcome(devActions.installDataset(name))}
      />
      <ControlGroup
        title="Simulated store"
        labels={STORE_LABELS}
        selectedValue={store}
        onSelect={(kind) => reportOutcome(devActions.switchStore(kind))}
      />
      <ControlGroup
        title="Store behavior"
        labels={BEHAVIOR_LABELS}
        selectedValue={health}
        onSelect={(behavior) => reportOutcome(devActions.setBehavior(behavior))}
      />
      <ControlGroup
        title="Load a file as a watch workout"
        labels={WORKOUT_LABELS}
        onSelect={(kind) => reportOutcome(devActions.addWatchWorkout(kind === "withRoute"))}
      />
      <ControlGroup
        title="Other"
        labels={COMMAND_LABELS}
        onSelect={(name) => reportOutcome(devActions[name]())}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  title: { color: COLORS.text, fontSize: 17, fontWeight: "600" },
  error: { color: COLORS.error, fontSize: 13 },
});
