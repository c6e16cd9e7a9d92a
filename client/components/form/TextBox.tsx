import { type FieldValues, useController, type UseControllerProps } from "react-hook-form";
import type { TextInputProps } from "react-native";

import { useWording } from "@/contexts/AppearanceContext";
import type { Unit } from "@/lib/wording";

import { Input } from "./Input";
import { Labeled, type LabelProps } from "./Labeled";

export type BoxProps<Typed extends FieldValues> = Omit<LabelProps, "problem"> &
  Pick<UseControllerProps<Typed>, "control" | "name">;

type Props<Typed extends FieldValues> = BoxProps<Typed> &
  Pick<TextInputProps, "multiline" | "keyboardType" | "autoFocus" | "placeholder"> & {
    /** A box with a unit takes a number. */
    unit?: Unit;
  };

export function TextBox<Typed extends FieldValues>(props: Props<Typed>) {
  const { control, name, label, optional, hint, style, unit, ...input } = props;
  const { t } = useWording();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labeled {...{ label, optional, hint, style }} problem={error?.message}>
      <Input
        keyboardType={unit && "decimal-pad"}
        {...input}
        ref={ref}
        label={label}
        unit={unit && t(`units.${unit}`)}
        invalid={Boolean(error)}
        value={value ?? ""}
        onChangeText={onChange}
      />
    </Labeled>
  );
}
