import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { textStyles } from '@/constants/theme';
import { DriveText } from './DriveText';

// The largest font size, relative to the free area, at which three digits and the unit fit.
const FONT_SIZE_PER_WIDTH = 0.48;
const FONT_SIZE_PER_HEIGHT = 0.66;

export function SpeedReadout({ speedKmh }: { speedKmh: number | null }): ReactNode {
  const { t } = useTranslation();
  const [fontSize, setFontSize] = useState(textStyles.hero.fontSize);

  function fitFontSize(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setFontSize(
      Math.max(
        textStyles.hero.fontSize,
        Math.min(width * FONT_SIZE_PER_WIDTH, height * FONT_SIZE_PER_HEIGHT),
      ),
    );
  }

  return (
    <View
      accessible
      aria-label={speedKmh === null ? t('drive.speedUnknown') : t('drive.speed', { speedKmh })}
      onLayout={fitFontSize}
      style={styles.readout}
    >
      <DriveText
        variant="hero"
        color={speedKmh === null ? 'secondaryText' : 'primaryText'}
        allowFontScaling={false}
        style={[styles.speed, { fontSize, lineHeight: fontSize * 1.1 }]}
      >
        {speedKmh ?? '–'}
      </DriveText>
      <DriveText variant="largeTitle" color="secondaryText" style={styles.unit}>
        {t('drive.speedUnit')}
      </DriveText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  speed: { fontVariant: ['tabular-nums'] },
  unit: { fontWeight: '400' },
});
