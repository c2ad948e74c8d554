import { defineMessages } from '../define-messages';

export const live = defineMessages({
  en: {},
  ja: {},
});
