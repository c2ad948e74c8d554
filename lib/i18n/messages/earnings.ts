import { defineMessages } from '../define-messages';

export const earnings = defineMessages({
  en: {},
  ja: {},
});
