import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Typography } from '@/components/Typography';
import { colors, commonStyles, spacing } from '@/constants/theme';
import type { FakeServices } from '../fakes';
import { ChoiceControl } from './controls/ChoiceControl';
import { DeviceControls } from './controls/DeviceControls';
import { DriveControls } from './controls/DriveControls';
import { PushControls } from './controls/PushControls';

const PHONE_SIZES = {
  '320 pt': { width: 320, height: 568 },
  '390 pt': { width: 390, height: 844 },
  '430 pt': { width: 430, height: 932 },
};
type PhoneSizeName = keyof typeof PHONE_SIZES;

const FRAME_STYLE = {
  maxHeight: '92vh',
  border: `10px solid ${colors.surfaceRaised}`,
  borderRadius: 32,
};

export function PreviewShell(): ReactNode {
  const [services, setServices] = useState<FakeServices>();
  const [sizeName, setSizeName] = useState<PhoneSizeName>('390 pt');

  return (
    <View style={styles.shell}>
      <iframe
        title="Phone"
        src={`${window.location.pathname}?frame`}
        style={{ ...FRAME_STYLE, ...PHONE_SIZES[sizeName] }}
        onLoad={(event) => setServices(event.currentTarget.contentWindow?.fakeServices)}
      />
      <ScrollView style={styles.controls} contentContainerStyle={commonStyles.screenContent}>
        <Typography variant="title">Preview controls</Typography>
        <ChoiceControl
          title="Phone width"
          options={Object.keys(PHONE_SIZES) as PhoneSizeName[]}
          value={sizeName}
          onChange={setSizeName}
        />
        {services && (
          <>
            <DeviceControls services={services} />
            <DriveControls services={services} />
            <PushControls services={services} />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.extraLarge,
    backgroundColor: colors.black,
  },
  controls: { flexGrow: 0, width: 380, maxHeight: '100%' },
});
