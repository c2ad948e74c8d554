import { useEffect, useEffectEvent } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Calls `listener` when the keyboard's animation has ended and the views that avoid it have shrunk. */
export function useKeyboardDidShow(listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => callListener());
    return () => subscription.remove();
  }, []);
}
