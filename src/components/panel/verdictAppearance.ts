import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

/** The icon and the color of PASS and FAIL on the graphite panel. */
export const VERDICT_APPEARANCE = {
  pass: { icon: Check, color: 'passOnPanel' },
  fail: { icon: X, color: 'failOnPanel' },
} as const;
