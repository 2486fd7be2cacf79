import { Appearance } from "react-native";

import { registerApp } from "@/registerApp";

import { loadDevServices } from "./session/loadDevServices";
import { DevShell } from "./shell/DevShell";

// react-native-web lacks this method; a browser has no system UI to restyle.
Appearance.setColorScheme ??= () => {};

registerApp({ loadServices: loadDevServices, Wrapper: DevShell });
