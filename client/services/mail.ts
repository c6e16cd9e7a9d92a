import { composeAsync, isAvailableAsync } from "expo-mail-composer";

import type { Services } from "@/types/services";

export const mail: Services["mail"] = async ({ subject, recipient, attachment }) => {
  if (!(await isAvailableAsync())) throw new Error("No mail account is set up");
  const { status } = await composeAsync({
    subject,
    recipients: recipient ? [recipient] : undefined,
    attachments: attachment && [attachment.uri],
  });
  return status === "cancelled" ? "cancelled" : "handedOver";
};
