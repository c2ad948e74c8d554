import Svg, { Path, Rect } from 'react-native-svg';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/lib/theme';

/** The app's mark, as drawn in assets/mark.svg. */
export function BrandMark() {
  return (
    <Svg aria-hidden width={40} height={40} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.accent} />
      <Path
        d="M50 82C40 71 25 58 25 42a25 25 0 0 1 50 0c0 16-15 29-25 40z"
        fill={colors.onAccent}
      />
      <Path
        d="M37 39c9-4 27-7 26 3-.6 6-8 9.5-16 10"
        fill="none"
        stroke={colors.accent}
        strokeWidth={6.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function BrandLockup() {
  return (
    <Row>
      <BrandMark />
      <Text variant="pageTitle">Tsuide</Text>
    </Row>
  );
}
