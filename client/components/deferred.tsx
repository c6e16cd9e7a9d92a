import { type ComponentType, createElement, useEffect, useState } from "react";

/**
 * A component whose code loads when it is first shown. React's `lazy` would do, but Suspense holds
 * its content back for 300 ms, and that is longer than any step here may take.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loaded: ComponentType<Props> | undefined;

  return function Deferred(props: Props) {
    const [outcome, setOutcome] = useState<{ component?: typeof loaded; error?: unknown }>({
      component: loaded,
    });
    const { component, error } = outcome;
    useEffect(() => {
      if (component) return;
      load().then(
        (result) => setOutcome({ component: (loaded = result.default) }),
        (reason: unknown) => setOutcome({ error: reason }),
      );
    }, [component]);

    if (error) throw error;
    return component ? createElement(component, props) : null;
  };
}
