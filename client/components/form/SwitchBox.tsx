import { type FieldValues, useController } from "react-hook-form";

import { SwitchRow } from "../Row";
import type { BoxProps } from "./TextBox";

export function SwitchBox<Typed extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChosen,
}: BoxProps<Typed> & { onChosen?(): void }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <SwitchRow
      title={label}
      detail={hint}
      checked={value}
      onPress={() => {
        onChange(!value);
        onChosen?.();
      }}
    />
  );
}
