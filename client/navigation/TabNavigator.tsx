/* eslint-disable @typescript-eslint/no-require-imports -- Launch evaluates only the first screen. */
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Wordmark } from "@/components/Wordmark";
import { HAS_BLURRED_BARS, RADIUS, SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { usePalette } from "@/context/PaletteContext";
import { FilesScreen } from "@/screens/files/FilesScreen";

import { BarBackground } from "./BarBackground";
import { HEADER_OPTIONS } from "./headerOptions";
import type { TabParamList } from "./types";

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused }) => (
        <View style={[styles.iconPill, focused && { backgroundColor: palette.divider }]}>
          <Icon name={icon} color={focused ? "textPrimary" : "textTertiary"} />
        </View>
      ),
      tabBarLabel: ({ focused }) => (
        <AppText
          variant="badge"
          color={focused ? "textPrimary" : "textTertiary"}
          maxFontSizeMultiplier={1.2}
          style={[styles.label, !focused && { fontFamily: FONTS.body }]}
        >
          {title}
        </AppText>
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        headerRightContainerStyle: { paddingRight: SPACING.xs },
        tabBarLabelPosition: "below-icon",
        tabBarBackground: () => <BarBackground color="backgroundBottom" />,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Files"
        component={FilesScreen}
        options={{
          ...createTabOptions(t("files.title"), "folder"),
          headerTitle: () => <Wordmark variant="header" />,
        }}
      />
      <Tab.Screen
        name="Workouts"
        getComponent={() => require("@/screens/workouts/WorkoutsScreen").WorkoutsScreen}
        options={createTabOptions(t("workouts.title"), "activity")}
      />
      <Tab.Screen
        name="Repairs"
        getComponent={() => require("@/screens/repairs/RepairsScreen").RepairsScreen}
        options={createTabOptions(t("repairs.title"), "tool")}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require("@/screens/settings/SettingsScreen").SettingsScreen}
        options={createTabOptions(t("settings.title"), "settings")}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    position: HAS_BLURRED_BARS ? "absolute" : "relative",
    paddingTop: SPACING.xs,
    borderTopWidth: 0,
    elevation: 0,
  },
  iconPill: {
    width: 48,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  label: { marginTop: 3 },
});
