import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Toaster } from 'sonner-native';

const greatestWidth = 440;

export function Notices(): ReactNode {
  const room = useWindowDimensions().width;
  const width = Math.min(room, greatestWidth);

  return (
    <Toaster
      visibleToasts={2}
      gap={8}
      positionerStyle={{ width, left: (room - width) / 2 }}
    />
  );
}
