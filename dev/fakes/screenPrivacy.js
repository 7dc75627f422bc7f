export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isProtected: false,
    async enableProtection() {
      screenPrivacy.isProtected = true;
    },
    async disableProtection() {
      screenPrivacy.isProtected = false;
    },
  };
  return screenPrivacy;
}
