import { defineMessages } from '../define-messages';

export const assignments = defineMessages({
  en: {},
  ja: {},
});
