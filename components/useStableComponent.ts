import { useLayoutEffect, useState, type FC, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

type Render<Props> = (props: Props) => ReactNode;

function createStableComponent<Props>(initialRender: Render<Props>) {
  const store = createStore(() => ({ render: initialRender }));
  function StableComponent(props: Props) {
    return useStore(store).render(props);
  }
  return { store, StableComponent };
}

/**
 * Returns one component that always calls the latest `render`. Passing `render` itself as a
 * component would remount its output on every render, which cancels a press in progress.
 */
export function useStableComponent<Props>(render: Render<Props>): FC<Props> {
  const [{ store, StableComponent }] = useState(() => createStableComponent(render));
  useLayoutEffect(() => store.setState({ render }), [store, render]);
  return StableComponent;
}
