import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeProvider';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import moment from '../../../utils/moment';
import { getDayFraction, listQuietSegments } from '../../../utils/quietHours';

const AXIS_TIMES = ['00:00', '06:00', '12:00', '18:00', '24:00'];
const MARKER_WIDTH = 4;
// Five labels share one line.
const MAX_AXIS_FONT_SCALE = 1.3;

const formatPercent = (fraction) => `${fraction * 100}%`;

/** The current day in `quietTz`: its quiet parts, and a marker at the current time. */
export default function QuietHoursBar({ prefs }) {
  const { t } = useTranslation('notifications');
  const { formatClockTime, formatShortClockTime } = useFormatters();
  const styles = useStyles(createStyles);
  const now = useNow();
  const currentTime = moment.tz(now, prefs.quietTz).format('HH:mm');
  const label = t('quietHours.barLabel', {
    start: formatClockTime(prefs.quietStart),
    end: formatClockTime(prefs.quietEnd),
    now: formatClockTime(currentTime),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.bar}>
        <View style={styles.track}>
          {listQuietSegments(prefs, now).map(({ start, end, isActive }) => (
            <View
              key={start}
              style={[
                styles.segment,
                !isActive && styles.inactiveSegment,
                { start: formatPercent(start), width: formatPercent(end - start) },
              ]}
            />
          ))}
        </View>
        <View style={[styles.marker, { start: formatPercent(getDayFraction(currentTime)) }]} />
      </View>
      <View style={styles.axis}>
        {AXIS_TIMES.map((clockTime) => (
          <Text
            key={clockTime}
            variant="caption"
            weight="regular"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          >
            {formatShortClockTime(clockTime)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    chart: { gap: SPACING.xs, marginBottom: SPACING.xs },
    bar: { paddingVertical: SPACING.xs },
    track: {
      height: 14,
      overflow: 'hidden',
      borderRadius: RADIUS.round,
      backgroundColor: tones.teal.background,
    },
    segment: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.primary },
    inactiveSegment: { opacity: 0.2 },
    marker: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: MARKER_WIDTH,
      marginStart: -MARKER_WIDTH / 2,
      borderRadius: RADIUS.round,
      backgroundColor: colors.accent,
    },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
  });
