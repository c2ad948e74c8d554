import { defineMessages } from '../define-messages';

export const identityReview = defineMessages({
  en: {},
  ja: {},
});
