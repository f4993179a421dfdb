import { hide } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

interface SplashProps {
  until: Promise<unknown>;
  children: ReactNode;
}

/** Keeps the launch screen up, so that the first frame has the right fonts, language and user. */
export function Splash({ until, children }: SplashProps): ReactNode {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady) hide();
    else void until.then(() => setReady(true));
  }, [isReady, until]);

  return isReady ? children : null;
}
