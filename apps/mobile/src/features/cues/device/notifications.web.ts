import type { Permission } from "@/src/store/state";

import type { Notifications } from "../domain/ports";

const nothing = async (): Promise<void> => {};
const denied = async (): Promise<Permission> => "denied";

/** A browser cannot schedule notifications, so it acts as a phone that has refused them. */
export const createNotifications = (): Notifications => ({
  followsClock: true,
  schedule: nothing,
  cancel: nothing,
  cancelAll: nothing,
  dismiss: nothing,
  dismissAll: nothing,
  pendingIds: async () => [],
  permissionStatus: denied,
  requestPermission: denied,
  hideInFront: () => {},
});
