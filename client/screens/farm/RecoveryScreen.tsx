import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { joinParts } from "@/lib/diary/describe";

import { useRecovery } from "./useRecovery";

export default function RecoveryScreen() {
  const { title, sentences, actions } = useRecovery();
  return (
    <Screen>
      <Scroll>
        <EmptyState icon="backup-restore" title={title} message={joinParts(sentences, " ")}>
          {actions.map(
            (action, index) =>
              action && (
                <Button key={action.label} {...action} kind={index === 0 ? "primary" : "quiet"} />
              ),
          )}
        </EmptyState>
      </Scroll>
    </Screen>
  );
}
