import { commonMessages } from './common';
import { driveMessages } from './drive';
import { homeMessages } from './home';
import { mapMessages } from './map';
import { onboardingMessages } from './onboarding';
import { reportMessages } from './report';
import { routeEditorMessages } from './routeEditor';
import { settingsMessages } from './settings';
import { webcamsMessages } from './webcams';
import { weekMessages } from './week';

export const MESSAGE_GROUPS = {
  common: commonMessages,
  onboarding: onboardingMessages,
  home: homeMessages,
  routeEditor: routeEditorMessages,
  map: mapMessages,
  webcams: webcamsMessages,
  report: reportMessages,
  drive: driveMessages,
  settings: settingsMessages,
  week: weekMessages,
};

export type Messages = {
  [Name in keyof typeof MESSAGE_GROUPS]: (typeof MESSAGE_GROUPS)[Name]['en'];
};
