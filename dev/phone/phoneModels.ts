export interface PhoneModel {
  name: string;
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
  cornerRadius: number;
}

/** Sizes are in points. */
export const PHONE_MODELS = {
  small: {
    name: 'iPhone SE',
    width: 375,
    height: 667,
    topInset: 20,
    bottomInset: 0,
    cornerRadius: 4,
  },
  medium: {
    name: 'iPhone 16',
    width: 393,
    height: 852,
    topInset: 59,
    bottomInset: 34,
    cornerRadius: 55,
  },
  large: {
    name: 'iPhone 16 Pro Max',
    width: 440,
    height: 956,
    topInset: 62,
    bottomInset: 34,
    cornerRadius: 62,
  },
} satisfies Record<string, PhoneModel>;
