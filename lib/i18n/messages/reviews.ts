import { defineMessages } from '../define-messages';

export const reviews = defineMessages({
  en: {},
  ja: {},
});
