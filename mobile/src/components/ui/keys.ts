interface KeyPress {
  key: string;
  preventDefault: () => void;
}

/** Props that give a view keyboard handlers in the browser. Phones ignore them. */
export function onKeys(
  handlers: Record<string, (() => void) | undefined>,
): object {
  return {
    onKeyDown: (event: KeyPress) => {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
