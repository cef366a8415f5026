import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { useRequiredContext } from './useRequiredContext';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';

interface Layers {
  topLayerId: string | undefined;
  setLayerIds: Dispatch<SetStateAction<string[]>>;
}

const LayersContext = createContext<Layers | null>(null);

/** Tracks the stack of the focused screen and its open sheet, and guards each change of the top. */
export function LayerProvider({ children }: PropsWithChildren): ReactNode {
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const topLayerId = layerIds.at(-1);
  return (
    <LayersContext value={{ topLayerId, setLayerIds }}>
      {children}
      <DoubleTapGuard key={topLayerId} />
    </LayersContext>
  );
}

/** Registers the component as a layer while it is mounted. The last one to mount is the top. */
export function useIsTopLayer(): boolean {
  const { topLayerId, setLayerIds } = useRequiredContext(LayersContext);
  const layerId = useId();

  useEffect(() => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, [layerId, setLayerIds]);

  return layerId === topLayerId;
}
