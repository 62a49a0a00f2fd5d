import type { Permission } from "@/src/store/state";

import type { Notifications } from "../domain/ports";

const nothing = async (): Promise<void> => {};
const denied = async (): Promise<Permission> => "denied";

/** A browser cannot schedule notifications, so it acts as a phone that has refused them. */
export const createNotifications = (): Notifications => ({
  schedule: nothing,
  cancel: nothing,
  cancelAll: nothing,
  dismissAll: nothing,
  pendingIds: async () => [],
  permissionStatus: denied,
  requestPermission: denied,
  hideInFront: () => {},
  onTap: () => {},
});
