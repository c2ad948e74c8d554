import { defineMessages } from '../define-messages';

export const places = defineMessages({
  en: {},
  ja: {},
});
