import { defineMessages } from '../define-messages';

export const onboarding = defineMessages({
  en: {},
  ja: {},
});
