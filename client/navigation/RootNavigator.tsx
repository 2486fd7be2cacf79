/* eslint-disable @typescript-eslint/no-require-imports -- Launch evaluates only the first screen. */
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/controls/IconButton";
import type { Palette } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import { useSettings } from "@/hooks/useSettings";
import { ImportProvider } from "@/screens/import/ImportProvider";

import { HEADER_OPTIONS } from "./headerOptions";
import { SystemEventListener } from "./SystemEventListener";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.textPrimary,
      text: palette.textPrimary,
      background: palette.backgroundTop,
      card: palette.backgroundTop,
    },
  };
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { onboardingDone } = useSettings();

  return (
    <NavigationContainer theme={createNavigationTheme(palette)}>
      <SystemEventListener />
      <ImportProvider>
        <Stack.Navigator
          screenOptions={({ navigation }) => ({
            ...HEADER_OPTIONS,
            headerBackVisible: false,
            // A swipe from anywhere would compete with sliders and chart scrubbing.
            fullScreenGestureEnabled: false,
            headerLeft: () => (
              <IconButton
                icon="chevron-left"
                label={t("common.back")}
                onPress={navigation.goBack}
              />
            ),
          })}
        >
          {onboardingDone ? (
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          ) : (
            <Stack.Screen
              name="Onboarding"
              getComponent={() => require("@/screens/OnboardingScreen").OnboardingScreen}
              options={{ headerShown: false }}
            />
          )}
          <Stack.Screen
            name="FileDetail"
            // An opened file gets its own screen, not the one that shows another file.
            getId={({ params }) => params.fileId}
            getComponent={() => require("@/screens/fileDetail/FileDetailScreen").FileDetailScreen}
            options={{ title: "" }}
          />
          <Stack.Screen
            name="SegmentDetail"
            getComponent={() =>
              require("@/screens/segmentDetail/SegmentDetailScreen").SegmentDetailScreen
            }
            options={({ route }) => ({
              title: t("track.segmentTitle", { number: route.params.segmentIndex + 1 }),
            })}
          />
          <Stack.Screen
            name="Trim"
            getComponent={() => require("@/screens/trim/TrimScreen").TrimScreen}
            options={{ title: t("trim.title"), gestureEnabled: false }}
          />
          <Stack.Screen
            name="WorkoutDetail"
            getComponent={() =>
              require("@/screens/workoutDetail/WorkoutDetailScreen").WorkoutDetailScreen
            }
            options={{ title: "" }}
          />
          <Stack.Screen
            name="RepairSetup"
            getComponent={() =>
              require("@/screens/repairSetup/RepairSetupScreen").RepairSetupScreen
            }
            options={{ title: t("setup.title") }}
          />
          <Stack.Screen
            name="Preview"
            getComponent={() => require("@/screens/preview/PreviewScreen").PreviewScreen}
            options={{ title: t("preview.title") }}
          />
          <Stack.Screen
            name="Result"
            getComponent={() => require("@/screens/result/ResultScreen").ResultScreen}
            options={{ title: t("result.title") }}
          />
          <Stack.Screen
            name="Privacy"
            getComponent={() => require("@/screens/PrivacyScreen").PrivacyScreen}
            options={{ title: t("privacy.title") }}
          />
        </Stack.Navigator>
      </ImportProvider>
    </NavigationContainer>
  );
}
