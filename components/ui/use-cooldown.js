import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL = 400;

/**
 * Returns `[isCoolingDown, startCooldown]`. A button that appears where the user has just tapped is
 * disabled during the cooldown, so that it does not receive the second tap of a double tap.
 */
export function useCooldown(startsOnMount = false) {
  const [isCoolingDown, setIsCoolingDown] = useState(startsOnMount);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setTimeout(() => setIsCoolingDown(false), DOUBLE_TAP_INTERVAL);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  return [isCoolingDown, () => setIsCoolingDown(true)];
}
