import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DriveDashboard } from '@/components/drive/DriveDashboard';
import { DriveToolbar } from '@/components/drive/DriveToolbar';
import { LocationProblemView } from '@/components/drive/LocationProblemView';
import { colors, commonStyles } from '@/constants/theme';
import { leaveDriveScreen } from '@/lib/hooks/useDriveExit';
import { useLocationStatus } from '@/lib/hooks/useLocationStatus';

function DriveContent(): ReactNode {
  const locationStatus = useLocationStatus();
  if (locationStatus === undefined) return <DriveToolbar onExit={leaveDriveScreen} />;
  if (locationStatus !== 'precise') return <LocationProblemView problem={locationStatus} />;
  return <DriveDashboard />;
}

export default function DriveScreen(): ReactNode {
  // A visited tab stays mounted, and the drive must end when the user leaves it.
  const isFocused = useIsFocused();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={[commonStyles.fill, commonStyles.screenContent]}>
        {isFocused && <DriveContent />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
});
