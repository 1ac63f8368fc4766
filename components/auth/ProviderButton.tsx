// "Continue with …", in the provider's own colours and with its mark.
import AppleIcon from 'lucide-react-native/icons/apple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import type { Provider } from '@core/account';
import { Tappable, Txt } from '@/components/ui';
import { BRAND_BUTTONS, CORNER, GAP, GOOGLE_MARK, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';

// Apple's system font draws its logo for this character. Elsewhere the button appears only in local mode.
const APPLE_LOGO = '\uF8FF';

function ProviderMark({ provider, ink }: { provider: Provider; ink: string }): ReactNode {
  if (provider === 'apple') {
    if (Platform.OS !== 'ios') return <AppleIcon size={SIZE.icon} color={ink} fill={ink} />;
    return (
      <Txt variant="figure" colour={ink} maxFontSizeMultiplier={1}>
        {APPLE_LOGO}
      </Txt>
    );
  }
  return (
    <Svg width={SIZE.icon} height={SIZE.icon} viewBox="0 0 20 20">
      {provider === 'kakao' ? (
        <G fill={ink}>
          <Ellipse cx={10} cy={9} rx={9.5} ry={7.5} />
          <Path d="M5.2 14 4 19.2 10 15.5Z" />
        </G>
      ) : (
        <G fill="none" strokeWidth={3.8}>
          <Path d="M15.1 4.4A7.6 7.6 0 0 0 3.2 6.6" stroke={GOOGLE_MARK.red} />
          <Path d="M3.2 6.6A7.6 7.6 0 0 0 3.2 13.4" stroke={GOOGLE_MARK.yellow} />
          <Path d="M3.2 13.4A7.6 7.6 0 0 0 14.9 15.8" stroke={GOOGLE_MARK.green} />
          <Path d="M14.9 15.8A7.6 7.6 0 0 0 17.6 10H10" stroke={GOOGLE_MARK.blue} />
        </G>
      )}
    </Svg>
  );
}

interface ProviderButtonProps {
  provider: Provider;
  busy: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, busy, onPress }: ProviderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { fill, ink, border } = BRAND_BUTTONS[usePalette().scheme][provider];
  const label = t(`auth.continueWith.${provider}`);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <View aria-hidden>
        {busy ? <ActivityIndicator color={ink} /> : <ProviderMark provider={provider} ink={ink} />}
      </View>
      <Txt variant="strong" colour={ink} centred style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GAP.lg + GAP.hair,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.button,
    borderWidth: SIZE.border,
  },
  label: { flex: 1, marginRight: SIZE.icon },
});
