import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** expo-notifications adds the push entitlement, but every notification here is local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

export default withoutPush;
