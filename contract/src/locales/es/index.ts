import * as core from './core';
import * as accounts from './accounts';
import * as applications from './applications';
import * as chat from './chat';
import * as files from './files';
import * as notifications from './notifications';
import * as places from './places';
import * as preferences from './preferences';
import * as reviews from './reviews';
import * as shifts from './shifts';
import * as timesheets from './timesheets';
import * as verification from './verification';
import { names } from './names';

export const es = {
  ...names,
  refusals: {
    ...core.refusals,
    ...accounts.refusals,
    ...applications.refusals,
    ...chat.refusals,
    ...files.refusals,
    ...notifications.refusals,
    ...preferences.refusals,
    ...reviews.refusals,
    ...timesheets.refusals,
    ...verification.refusals,
  },
  problems: {
    ...core.problems,
    ...notifications.problems,
    ...places.problems,
    ...preferences.problems,
    ...reviews.problems,
    ...shifts.problems,
    ...timesheets.problems,
    ...verification.problems,
  },
};
