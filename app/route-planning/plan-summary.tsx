import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { RoutePlan } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/context';
import type { MapMarker } from '@/lib/device/map';
import { formatDistance, formatYen } from '@/lib/format/numbers';
import type { RouteGeometry } from '@/lib/route-planning/route-geometry';
import { colors, spacing } from '@/lib/theme';

import { getOriginLabel, type Origin } from './origin';
import { OriginMark, StopMark } from './route-marks';

const MAP_HEIGHT = 220;

interface PlanSummaryProps {
  plan: RoutePlan;
  origin: Origin;
  geometry: RouteGeometry;
}

/** The totals, above the numbered route on a map. */
export function PlanSummary({ plan, origin, geometry }: PlanSummaryProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const originMarker: MapMarker = {
    id: `origin/${origin.kind}`,
    position: origin.position,
    anchor: 'center',
    zIndex: 0,
    content: <OriginMark kind={origin.kind} />,
    accessibilityLabel: getOriginLabel(t, origin.kind),
  };
  const stopMarkers = geometry.stopGroups.map(({ position, stopNumbers }): MapMarker => {
    const label = stopNumbers.join('·');
    return {
      id: `stop/${label}`,
      position,
      anchor: 'center',
      zIndex: 1,
      content: <StopMark label={label} />,
      accessibilityLabel: t('routePlanning.stop', { number: stopNumbers.join(', ') }),
    };
  });

  return (
    <Card style={styles.card}>
      <Column gap="xs" style={styles.totals}>
        <Row isSpread isWrapping>
          <Text variant="amount" color="accent" maxFontSizeMultiplier={1.3}>
            {formatYen(plan.total_reward_yen)}
          </Text>
          <Text variant="cardTitle">
            {t('routePlanning.totalTime', { minutes: plan.total_minutes })}
          </Text>
        </Row>
        <Row gap="md" isWrapping>
          <IconText
            icon={ClockIcon}
            text={t('routePlanning.workTime', { minutes: plan.work_minutes })}
          />
          <IconText
            icon={PersonSimpleWalkIcon}
            text={t('routePlanning.totalWalk', {
              minutes: plan.walk_minutes,
              distance: formatDistance(plan.walk_meters),
            })}
          />
        </Row>
      </Column>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={t('routePlanning.mapLabel')}
          isInteractive={false}
          targetBounds={geometry.bounds}
          polyline={geometry.polyline}
          markers={[originMarker, ...stopMarkers]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  totals: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  map: { height: MAP_HEIGHT, backgroundColor: colors.recessed },
});
