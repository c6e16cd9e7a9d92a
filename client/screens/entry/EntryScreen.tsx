import { useState } from "react";

import { Screen } from "@/components/Screen";
import { useWording } from "@/contexts/AppearanceContext";
import { useCooldown } from "@/hooks/useCooldown";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { ScreenProps } from "@/types/navigation";

import { DetailsStep } from "./DetailsStep";
import { FieldsStep } from "./FieldsStep";
import { StepDots } from "./StepFrame";
import { TypeStep } from "./TypeStep";
import { useEntry } from "./useEntry";

export default function EntryScreen({ route, navigation }: ScreenProps<"Entry">) {
  const { t } = useWording();
  const intent = route.params?.intent;
  const entry = useEntry(route.params);
  const [step, setStep] = useState(intent === "edit" || intent === "ploughIn" ? 3 : 1);
  const goTo = (next: number) => () => setStep(next);
  const [justPressedNext, coolDown] = useCooldown();
  function nextToDetails() {
    coolDown();
    setStep(3);
  }
  useLeaveGuard(entry, step > 1 && !intent ? goTo(step - 1) : undefined);

  return (
    <Screen
      title={t(intent === "edit" ? "entry.editTitle" : "entry.newTitle")}
      onClose={navigation.pop}
      corner={<StepDots step={step} />}
    >
      {step === 1 && (
        <FieldsStep
          entry={entry}
          onNext={intent === "repeat" ? nextToDetails : goTo(2)}
          onJob={goTo(3)}
        />
      )}
      {step === 2 && (
        <TypeStep entry={entry} onBack={goTo(1)} onChosen={goTo(3)} onNext={nextToDetails} />
      )}
      {step === 3 && <DetailsStep entry={entry} onBack={goTo(2)} holdsSave={justPressedNext} />}
    </Screen>
  );
}
