// The browser's seal. `inert` takes the app out of reach of the pointer, the Tab key, find-in-page and screen readers.
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { SealedProps } from './Sealed';

export function Sealed({ hidden, children }: SealedProps): ReactNode {
  const focused = useRef<HTMLElement>(null);
  // Going inert drops the focus, and someone who only glanced at another tab expects to type on.
  useEffect(() => {
    if (!hidden) focused.current?.focus({ preventScroll: true });
  }, [hidden]);

  return (
    <div
      inert={hidden}
      aria-hidden={hidden}
      onFocus={({ target }) => (focused.current = target)}
      onBlur={() => hidden || document.hidden || !document.hasFocus() || (focused.current = null)}
      style={hidden ? unseen : fill}
    >
      {children}
    </div>
  );
}

const fill: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, isolation: 'isolate' };
// Unlike `visibility`, neither can be undone from inside; unlike `display`, both keep scroll positions.
const unseen: CSSProperties = { ...fill, opacity: 0, contentVisibility: 'hidden' };
