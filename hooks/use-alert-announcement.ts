import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type Role } from 'react-native';

/** Announces `text` if `role` is `alert`. Unlike a browser, VoiceOver and TalkBack do not. */
export function useAlertAnnouncement(role: Role | undefined, text: ReactNode): void {
  const message = role === 'alert' && typeof text === 'string' ? text : null;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
