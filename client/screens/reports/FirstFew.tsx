import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { useWording } from "@/contexts/AppearanceContext";

const AT_FIRST = 8;
const PER_TAP = 40;

/** The start of a list that may run to hundreds, with a button for more. */
export function FirstFew<Item>({
  items,
  render,
}: {
  items: Item[];
  render(item: Item, index: number): ReactNode;
}) {
  const { t } = useWording();
  const [limit, setLimit] = useState(AT_FIRST);
  return (
    <>
      {items.slice(0, limit).map(render)}
      {items.length > limit && (
        <Button
          kind="quiet"
          label={t("common.showMore", { left: items.length - limit })}
          onPress={() => setLimit(limit + PER_TAP)}
        />
      )}
    </>
  );
}
