import { useWording } from "@/contexts/AppearanceContext";

import { Input } from "./Input";

interface Props {
  label?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({ label, ...rest }: Props) {
  const { t } = useWording();
  const name = label ?? t("common.search");
  return <Input {...rest} icon="magnify" label={name} placeholder={name} autoCorrect={false} />;
}
