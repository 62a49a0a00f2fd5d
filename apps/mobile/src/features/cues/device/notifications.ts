import {
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  type Notification,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

import type { Edge } from "@/src/lib/edge";
import { isInForeground } from "@/src/lib/foreground";
import type { Permission } from "@/src/store/state";

import type { Notifications } from "../domain/ports";
import { deliveryOf, prepareDelivery } from "./delivery";

/** Android can say "denied" before it has ever asked, and `granted` while they are switched off. */
function permissionOf({ status, canAskAgain }: NotificationPermissionsStatus): Permission {
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export function createNotifications({ insist }: Edge, onTap: () => void): Notifications {
  let appCuesSince = Infinity;

  /** Asked only in the foreground, though Android goes on asking for a moment after a lock. */
  async function handleNotification({ request }: Notification): Promise<NotificationBehavior> {
    const isAppsToGive = Number(request.content.data?.fireAtMs) > appCuesSince;
    const show = !(isAppsToGive && isInForeground());
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  }

  // Nothing waits for these: Android looks a channel up only when its notification fires.
  void insist("make the notification channels", prepareDelivery);
  setNotificationHandler({ handleNotification });
  addNotificationResponseReceivedListener(onTap);

  return {
    followsClock: Platform.OS === "android",
    async schedule(identifier, fireAtMs, title, body, sound) {
      const { content, trigger } = deliveryOf(fireAtMs, sound);
      await scheduleNotificationAsync({
        identifier,
        content: { title, body, data: { fireAtMs: fireAtMs ?? 0 }, ...content },
        trigger,
      });
    },
    async cancel(ids) {
      await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
    },
    cancelAll: cancelAllScheduledNotificationsAsync,
    dismiss: dismissNotificationAsync,
    dismissAll: dismissAllNotificationsAsync,
    pendingIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    hideInFront: () => void (appCuesSince = Date.now()),
    permissionStatus: async () => permissionOf(await getPermissionsAsync()),
    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true }, android: {} };
      return permissionOf(await requestPermissionsAsync(request));
    },
  };
}
