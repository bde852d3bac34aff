import { accounts } from "./accounts";
import { activity } from "./activity";
import { approvals } from "./approvals";
import { board } from "./board";
import { canvas } from "./canvas";
import { commandPalette } from "./command-palette";
import { common } from "./common";
import { compare } from "./compare";
import { designTools } from "./design-tools";
import { discussion } from "./discussion";
import { errors } from "./errors";
import { feedback } from "./feedback";
import { files } from "./files";
import { guest } from "./guest";
import { integrations } from "./integrations";
import { notifications } from "./notifications";
import { offline } from "./offline";
import { projects } from "./projects";
import { reports } from "./reports";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { shell } from "./shell";
import { viewer } from "./viewer";
import { workspaces } from "./workspaces";

export const en = {
  accounts,
  activity,
  approvals,
  board,
  canvas,
  commandPalette,
  common,
  compare,
  designTools,
  discussion,
  errors,
  feedback,
  files,
  guest,
  integrations,
  notifications,
  offline,
  projects,
  reports,
  settings,
  sharing,
  shell,
  viewer,
  workspaces,
} as const;
