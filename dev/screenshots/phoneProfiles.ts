export interface PhoneProfile {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
}

export const STANDARD_PHONE: PhoneProfile = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};

export const PHONE_PROFILES: Record<string, PhoneProfile> = {
  standard: STANDARD_PHONE,
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  'large-text': { ...STANDARD_PHONE, fontScale: 2 },
};
