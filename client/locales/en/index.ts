import * as activity from "./activity";
import * as common from "./common";
import * as diagnosis from "./diagnosis";
import { drawing } from "./drawing";
import { errors } from "./errors";
import * as files from "./files";
import * as preview from "./preview";
import * as repairs from "./repairs";
import * as settings from "./settings";
import * as setup from "./setup";
import * as workouts from "./workouts";

export const en = {
  ...activity,
  ...common,
  ...diagnosis,
  drawing,
  errors,
  ...files,
  ...preview,
  ...repairs,
  ...settings,
  ...setup,
  ...workouts,
};
