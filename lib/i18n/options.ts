import { accounts } from './messages/accounts';
import { assignments } from './messages/assignments';
import { common } from './messages/common';
import { correctionReview } from './messages/correction-review';
import { earnings } from './messages/earnings';
import { errors } from './messages/errors';
import { identityReview } from './messages/identity-review';
import { live } from './messages/live';
import { map } from './messages/map';
import { onboarding } from './messages/onboarding';
import { operatorTasks } from './messages/operator-tasks';
import { payouts } from './messages/payouts';
import { photos } from './messages/photos';
import { places } from './messages/places';
import { reviews } from './messages/reviews';
import { routePlanning } from './messages/route-planning';
import { series } from './messages/series';
import { taskEditor } from './messages/task-editor';
import { taskFacts } from './messages/task-facts';
import { tasks } from './messages/tasks';
import { terms } from './messages/terms';
import { workerCorrections } from './messages/worker-corrections';

const areas = {
  accounts,
  assignments,
  common,
  correctionReview,
  earnings,
  errors,
  identityReview,
  live,
  map,
  onboarding,
  operatorTasks,
  payouts,
  photos,
  places,
  reviews,
  series,
  routePlanning,
  taskEditor,
  taskFacts,
  tasks,
  terms,
  workerCorrections,
};

export type Language = 'ja' | 'en';
type Messages = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

function collectMessages(language: Language) {
  const entries = Object.entries(areas).map(([area, messages]) => [area, messages[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18nOptions = {
  resources: { ja: collectMessages('ja'), en: collectMessages('en') },
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text, and a user's text is never expanded as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
};
