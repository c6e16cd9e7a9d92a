import { type FieldValues, useController } from "react-hook-form";

import { SwitchRow } from "../Row";
import type { BoxProps } from "./TextBox";

export function SwitchBox<Typed extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoxProps<Typed>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow title={label} detail={hint} checked={value} onPress={() => onChange(!value)} />;
}
