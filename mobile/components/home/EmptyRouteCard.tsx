import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, commonStyles, spacing } from '@/constants/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

function RouteIllustration(): ReactNode {
  return (
    <Svg
      width="100%"
      height={170}
      viewBox="0 0 360 170"
      preserveAspectRatio="xMidYMid slice"
      style={styles.illustration}
    >
      <G fill="none" strokeLinecap="round">
        <Path
          d="M-10 70C60 130 110 120 160 70S250 60 270 120 340 170 370 150"
          stroke={colors.mapWater}
          strokeWidth={16}
        />
        <Path
          d="M40 0 90 170M0 30 360 90M210 0 190 170M0 150 360 120M320 0 290 170"
          stroke={colors.mapRoad}
          strokeWidth={2}
        />
        <Path
          d="M70 45C130 20 150 130 205 125S260 60 295 85"
          stroke={colors.accent}
          strokeWidth={5}
          strokeDasharray="1 11"
        />
      </G>
      <G fill={colors.accent} stroke={colors.white} strokeWidth={3}>
        <Circle cx={70} cy={45} r={10} />
        <Circle cx={295} cy={85} r={10} />
      </G>
    </Svg>
  );
}

export function EmptyRouteCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('home.emptyRouteTitle')}
      onPress={() => router.navigate('/route-editor')}
      style={commonStyles.card}
    >
      <RouteIllustration />
      <View style={[commonStyles.row, commonStyles.cardContent]}>
        <View style={styles.texts}>
          <Typography variant="title">{t('home.emptyRouteTitle')}</Typography>
          <Typography color="secondaryText">{t('home.emptyRouteHint')}</Typography>
        </View>
        <Icon name="add-circle" size={44} color="accent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  illustration: { backgroundColor: colors.mapLand },
  texts: { flex: 1, gap: spacing.tiny },
});
