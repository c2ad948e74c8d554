import { defineMessages } from '../define-messages';

export const payouts = defineMessages({
  en: {},
  ja: {},
});
