import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsLocked } from './useIsLocked';

/** Has the screen reader speak each new `message`. Behind the app lock, it waits for the unlock. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useIsLocked();
  const previousMessage = useRef<string>(undefined);

  useEffect(() => {
    if (isLocked) {
      return;
    }
    if (message !== undefined && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [isLocked, message]);
}
