import Svg, { Path, Rect } from 'react-native-svg';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/lib/theme';

/** The app's mark and name. */
export function BrandLockup() {
  return (
    <Row>
      <Svg aria-hidden width={36} height={36} viewBox="0 0 36 36">
        <Rect width={36} height={36} rx={10} fill={colors.accent} />
        <Path
          d="M18 30c-3.5-4-9-8.5-9-14.5a9 9 0 0 1 18 0c0 6-5.5 10.5-9 14.5z"
          fill={colors.onAccent}
        />
        <Path
          d="M14 15.8l3 3 5.2-5.8"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="pageTitle">Tsuide</Text>
    </Row>
  );
}
