import { type ComponentType, createElement, useEffect, useState } from "react";

/**
 * A component whose code loads when it is first shown. React's `lazy` would do, but Suspense holds
 * its content back for 300 ms, and that is longer than any step here may take.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  type Outcome = { component?: ComponentType<Props>; error?: unknown };
  let loaded: Outcome = {};

  const preload = (): Promise<Outcome> =>
    load().then(
      (module) => (loaded = { component: module.default }),
      (error: unknown) => ({ error }),
    );

  function Deferred(props: Props) {
    const [{ component, error }, setOutcome] = useState(loaded);
    useEffect(() => {
      if (!component) void preload().then(setOutcome);
    }, [component]);

    if (error) throw error;
    return component ? createElement(component, props) : null;
  }

  return Object.assign(Deferred, { preload });
}
