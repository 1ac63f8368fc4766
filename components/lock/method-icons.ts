// The picture of each way of checking.
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { IconShape } from '@/components/ui';
import type { CheckMethod } from '@/lib/device/ports/lock';

const ICONS: Record<CheckMethod, IconShape> = {
  faceId: ScanFace,
  face: ScanFace,
  touchId: FingerprintPattern,
  fingerprint: FingerprintPattern,
  biometrics: FingerprintPattern,
  browser: FingerprintPattern,
  passcode: KeyRound,
  screenLock: KeyRound,
  none: LockKeyhole,
};

export function iconOfMethod(method: CheckMethod | null): IconShape {
  return ICONS[method ?? 'none'];
}
