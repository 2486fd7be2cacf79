import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RepairMode } from "@/lib/repair/types";

export type TabParamList = {
  Files: undefined;
  Workouts: undefined;
  Repairs: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FileDetail: { fileId: string };
  SegmentDetail: { fileId: string; segmentIndex: number };
  Trim: { fileId: string };
  WorkoutDetail: { workoutUuid: string };
  /** Edits the job `jobId`, or starts a new one from a file, a workout or nothing. */
  RepairSetup: { jobId?: string; fileId?: string; workoutUuid?: string; mode?: RepairMode };
  Preview: { jobId: string };
  Result: { jobId: string };
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
