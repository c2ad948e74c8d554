import { defineMessages } from '../define-messages';

export const operatorTasks = defineMessages({
  en: {},
  ja: {},
});
