import { defineMessages } from '../define-messages';

export const map = defineMessages({
  en: {},
  ja: {},
});
