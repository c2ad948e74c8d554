import { defineMessages } from '../define-messages';

export const accounts = defineMessages({
  en: {},
  ja: {},
});
