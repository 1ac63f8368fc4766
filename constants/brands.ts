// The sign-in providers' own colours, which their guidelines fix whatever the app's look.
export const BRAND_BUTTONS = {
  light: {
    kakao: { fill: '#FEE500', ink: '#191919', border: '#FEE500' },
    apple: { fill: '#000000', ink: '#FFFFFF', border: '#000000' },
    google: { fill: '#FFFFFF', ink: '#1F1F1F', border: '#747775' },
  },
  dark: {
    kakao: { fill: '#FEE500', ink: '#191919', border: '#FEE500' },
    apple: { fill: '#FFFFFF', ink: '#000000', border: '#FFFFFF' },
    google: { fill: '#131314', ink: '#E3E3E3', border: '#8E918F' },
  },
} as const;

export const GOOGLE_MARK = { red: '#EA4335', yellow: '#FBBC05', green: '#34A853', blue: '#4285F4' } as const;
