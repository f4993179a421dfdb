import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface Layers {
  content: ReactNode;
  topId?: string;
  setIds?: Dispatch<SetStateAction<string[]>>;
}

const LayersContext = createContext<Layers>({ content: null });

/**
 * Keeps `content` above everything else. A modal is a window of its own that covers the app,
 * and iOS opens a second one only from within the first, so the content moves into the topmost.
 */
export function TopLayer({
  content,
  children,
}: {
  content: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <LayersContext value={{ content, topId: ids.at(-1), setIds }}>
      {children}
      {ids.length === 0 && content}
    </LayersContext>
  );
}

export function TopLayerOutlet(): ReactNode {
  const { content, topId, setIds } = use(LayersContext);
  const id = useId();

  useEffect(() => {
    setIds?.((ids) => [...ids, id]);
    return () => setIds?.((ids) => ids.filter((other) => other !== id));
  }, [id, setIds]);

  return id === topId && content;
}
