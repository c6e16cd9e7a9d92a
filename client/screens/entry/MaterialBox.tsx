import { type Choice, ChoiceSheet } from "@/components/ChoiceSheet";
import { ChoiceBox } from "@/components/form/ChoiceBox";
import type { LabelProps } from "@/components/form/Labeled";

interface Props extends LabelProps {
  value?: string;
  prompt: string;
  choices: Choice[];
  addLabel: string;
  /** Gets the text of the search box, as the start of a name. */
  onAdd(name: string): void;
}

/** Chooses a fertilizer or a product, or leaves for the form that adds one. */
export function MaterialBox({ prompt, choices, addLabel, onAdd, ...box }: Props) {
  return (
    <ChoiceBox
      {...box}
      placeholder={prompt}
      shortcuts={choices}
      renderSheet={(close) => (
        <ChoiceSheet
          title={prompt}
          choices={choices}
          onClose={close}
          action={{ icon: "plus", label: addLabel, run: onAdd }}
        />
      )}
    />
  );
}
