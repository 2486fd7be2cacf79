import { registerApp } from "@/registerApp";

import { loadDevServices } from "./session/loadDevServices";
import { DevShell } from "./shell/DevShell";

registerApp({ loadServices: loadDevServices, Wrapper: DevShell });
