import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/storesContext';

const NO_POSITION = { lat: null, lng: null, accuracyM: null };
// A position expires, so that one read on site cannot be submitted later from elsewhere.
const MAX_POSITION_AGE_MS = 120_000;
const AGE_CHECK_INTERVAL_MS = 500;

/**
 * Reads a new position on mount, on `refreshPosition`, and when the last one expires. `position` is
 * null until the first read ends, and must not be submitted while `isLocating`.
 */
export function usePosition() {
  const { location, getDeviceTime } = useServices();
  const [position, setPosition] = useState(null);
  const [isLocating, setIsLocating] = useState(true);

  useEffect(() => {
    if (!isLocating) return;
    location.readPosition().then((newPosition) => {
      setPosition(newPosition ?? NO_POSITION);
      setIsLocating(false);
    });
  }, [isLocating, location]);

  // Polls the device time, because setTimeout does not advance while the device sleeps.
  useEffect(() => {
    if (isLocating) return undefined;
    const readTime = getDeviceTime();
    const timer = setInterval(() => {
      if (Math.abs(getDeviceTime() - readTime) > MAX_POSITION_AGE_MS) setIsLocating(true);
    }, AGE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLocating, getDeviceTime]);

  return { position, isLocating, refreshPosition: () => setIsLocating(true) };
}
