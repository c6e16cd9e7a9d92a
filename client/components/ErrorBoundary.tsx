import { Component, type PropsWithChildren, useEffect } from "react";

import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

function Crashed({ onRestart }: { onRestart(): void }) {
  const { t } = useWording();
  const { services } = useRuntime();
  useEffect(() => services.hideSplash(), [services]);
  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        title={t("common.crashTitle")}
        message={t("common.crashMessage")}
      >
        <Button label={t("common.restart")} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

/** Restarting rebuilds the screens. The stores, and a cruise session with them, carry on. */
export class ErrorBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ crashed: false })} />;
  }
}
