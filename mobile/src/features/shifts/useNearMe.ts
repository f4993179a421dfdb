import * as Location from 'expo-location';
import { useState } from 'react';

interface Reading {
  status: 'off' | 'locating' | 'on' | 'denied' | 'unavailable';
  point?: { lat: number; lng: number };
}

export interface NearMe extends Reading {
  toggle: () => void;
}

async function locate(): Promise<Reading> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    // Distances are approximate anyway, so her exact spot never leaves the phone.
    const blur = (degrees: number): number => Number(degrees.toFixed(2));
    return {
      status: 'on',
      point: { lat: blur(coords.latitude), lng: blur(coords.longitude) },
    };
  } catch {
    return { status: 'unavailable' };
  }
}

export function useNearMe(): NearMe {
  const [reading, setReading] = useState<Reading>({ status: 'off' });

  function toggle(): void {
    setReading({ status: reading.point ? 'off' : 'locating' });
    if (!reading.point) void locate().then(setReading);
  }

  return { ...reading, toggle };
}
