import {
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from "expo-notifications";

import { isInForeground } from "@/src/lib/foreground";
import type { Permission } from "@/src/store/state";

import type { Notifications } from "../domain/ports";
import { deliveryOf, prepareDelivery } from "./delivery";

/** Android can say "denied" before it has ever asked, and `granted` while they are switched off. */
function permissionOf({ status, canAskAgain }: NotificationPermissionsStatus): Permission {
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export function createNotifications(): Notifications {
  // A failure here shows itself later, as scheduling that fails.
  const prepared = prepareDelivery();
  prepared.catch(() => {});

  setNotificationHandler({
    // In the foreground the app gives the cue. Android goes on asking for a moment after a lock.
    handleNotification: async () => {
      const show = !isInForeground();
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async schedule(identifier, fireAtMs, title, body, sound) {
      await prepared;
      const { content, trigger } = deliveryOf(fireAtMs, sound);
      await scheduleNotificationAsync({
        identifier,
        content: { title, body, ...content },
        trigger,
      });
    },
    async cancel(ids) {
      await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
    },
    cancelAll: cancelAllScheduledNotificationsAsync,
    async dismiss(ids) {
      await Promise.all(ids.map((id) => dismissNotificationAsync(id)));
    },
    dismissAll: dismissAllNotificationsAsync,
    permissionStatus: async () => permissionOf(await getPermissionsAsync()),
    async requestPermission() {
      await prepared;
      const request = { ios: { allowAlert: true, allowSound: true }, android: {} };
      return permissionOf(await requestPermissionsAsync(request));
    },
    onTap: (listener) => void addNotificationResponseReceivedListener(listener),
  };
}
